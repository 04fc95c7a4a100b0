import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { previewStore } from './preview-store';

function PreviewInsetsProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useStore(previewStore, (state) => state.insets);
  const value = useMemo(() => ({ ...insets, left: 0, right: 0 }), [insets]);
  return <SafeAreaInsetsContext value={value}>{children}</SafeAreaInsetsContext>;
}

// A page cannot set env(safe-area-inset-*), and expo-router provides zero insets on the web, so
// every provider in the tree is made to supply the fake phone's insets.
Object.assign(SafeAreaInsetsContext, { Provider: PreviewInsetsProvider });
