import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../domain/meeting';
import { deleteMeeting } from '../../services/meetings/save-meeting';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { useNativeControls } from '../../ui/native-controls-context';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { goBack, useBackNavigation } from '../app-shell/use-back-navigation';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { AlarmSection } from './alarm-section';
import { JoinSection } from './join-section';
import { MeetingHeading } from './meeting-heading';
import { RemovedMeetingScreen } from './removed-meeting-screen';
import { useRouteMeeting } from './use-route-meeting';

export function MeetingDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const nativeControls = useNativeControls();
  const runWrite = useRunWrite();
  const navigation = useBackNavigation();
  // A meeting that the user deletes stays on this screen until the screen has closed.
  const [deletedMeeting, setDeletedMeeting] = useState<Meeting>();
  const meeting = useRouteMeeting() ?? deletedMeeting;
  if (meeting === undefined) return <RemovedMeetingScreen />;

  async function confirmDeletion(target: Meeting): Promise<void> {
    const isConfirmed = await nativeControls.confirm({
      title: t('meeting.delete.title'),
      message: t('meeting.delete.message', { title: target.title }),
      confirmLabel: t('meeting.delete.confirm'),
      cancelLabel: t('shared.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedMeeting(target);
    if (!(await runWrite(deleteMeeting(services, target.id)))) return;
    showToast({ type: 'success', message: t('meeting.delete.done') });
    goBack();
  }

  const isManual = meeting.source === 'manual';
  return (
    <Screen
      navigation={navigation}
      actions={
        isManual && (
          <Button
            variant="tonal"
            size="small"
            icon={Pencil}
            label={t('meeting.edit')}
            onPress={() => router.navigate(`/meeting/edit/${meeting.id}`)}
          />
        )
      }
    >
      <MeetingHeading meeting={meeting} />
      <JoinSection meeting={meeting} />
      <AlarmSection meeting={meeting} />
      {isManual && (
        <Group>
          <ListRow
            icon={Trash}
            iconTone="danger"
            title={t('meeting.delete.action')}
            titleTone="danger"
            hasChevron={false}
            onPress={() => void confirmDeletion(meeting)}
          />
        </Group>
      )}
    </Screen>
  );
}
