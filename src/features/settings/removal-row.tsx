import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAllData, disconnectCalendar } from '../../services/remove-data';
import { ListRow } from '../../ui/list-row';
import { useNativeControls } from '../../ui/native-controls-context';
import { showToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';

const REMOVALS = {
  disconnect: { icon: LogOut, removeData: disconnectCalendar },
  deleteAll: { icon: Trash, removeData: deleteAllData },
};

/** A destructive row that asks for confirmation, then removes the data. */
export function RemovalRow({ kind }: { kind: keyof typeof REMOVALS }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const nativeControls = useNativeControls();
  const [isRemoving, setIsRemoving] = useState(false);
  const { icon, removeData } = REMOVALS[kind];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await nativeControls.confirm({
      title: t(`settings.${kind}.title`),
      message: t(`settings.${kind}.message`),
      confirmLabel: t(`settings.${kind}.confirm`),
      cancelLabel: t('shared.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRemoving(true);
    try {
      await removeData(services);
      // After Delete all data, onboarding is the confirmation, and a toast would cover its button.
      if (kind === 'disconnect') {
        showToast({ type: 'success', message: t('settings.disconnect.done') });
      }
    } catch (error) {
      services.logger.logError(`Removal of kind ${kind} failed`, error);
      showToast({ type: 'error', message: t('settings.data.removalFailed') });
    } finally {
      setIsRemoving(false);
    }
  }

  return (
    <ListRow
      icon={icon}
      iconTone="danger"
      title={t(`settings.${kind}.label`)}
      titleTone="danger"
      hasChevron={false}
      isDisabled={isRemoving}
      onPress={() => void confirmRemoval()}
    />
  );
}
