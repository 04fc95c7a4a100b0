import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ScreenHeaderProps } from '../../ui/screen-header';

/** A screen that a deep link opened has no screen behind it, so it leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Returns the `navigation` prop of a `Screen` with a back button. */
export function useBackNavigation(): NonNullable<ScreenHeaderProps['navigation']> {
  const { t } = useTranslation();
  return { kind: 'back', label: t('shared.back'), onPress: goBack };
}
