import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNativeControls } from '../../ui/native-controls-context';

/**
 * Asks before the close button, Android Back or the iOS swipe removes a screen with unsaved changes,
 * and ignores them during a save. Returns a function that ends the guard, for use after the save.
 */
export function useDiscardGuard(hasChanges: boolean, isSaving: boolean): () => void {
  const { t } = useTranslation();
  const nativeControls = useNativeControls();
  const [isReleased, setIsReleased] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await nativeControls.confirm({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsReleased(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    (hasChanges || isSaving) && !isReleased,
    ({ repeat }) => {
      if (!isSaving) void confirmDiscard(repeat);
    },
  );
  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
