import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meeting } from '../../domain/meeting';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useJoinLabel } from '../join/use-join-label';
import { useJoinMeeting } from '../join/use-join-meeting';

export function JoinSection({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { t } = useTranslation();
  const getJoinLabel = useJoinLabel();
  const joinMeeting = useJoinMeeting();
  const { joinUrl } = meeting;
  if (joinUrl === null) {
    if (meeting.allDay) return null;
    return (
      <View style={styles.noLink}>
        <Icon icon={VideoOff} size={16} tone="textMuted" />
        <Text variant="label" tone="textMuted">
          {t('meeting.noLink')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Button label={getJoinLabel(joinUrl)} icon={Video} onPress={() => joinMeeting(meeting)} />
      <Text variant="caption" tone="textMuted" align="center" numberOfLines={1} selectable>
        {joinUrl.replace(/^https:\/\//, '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  noLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACING.sm,
    padding: SPACING.xs,
    paddingTop: 0,
  },
});
