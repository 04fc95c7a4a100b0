import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../domain/meeting';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { useJoinLabel } from '../join/use-join-label';
import { useJoinMeeting } from '../join/use-join-meeting';

interface JoinButtonProps {
  meeting: Meeting;
  variant: 'onCard' | 'primary';
  /** Omits the text, where it would leave the title no room. */
  isCompact?: boolean;
}

/** Renders nothing for a meeting without a link. */
export function JoinButton({ meeting, variant, isCompact }: JoinButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const getJoinLabel = useJoinLabel();
  const joinMeeting = useJoinMeeting();
  if (meeting.joinUrl === null) return null;
  const buttonProps = {
    icon: Video,
    variant,
    accessibilityLabel: `${getJoinLabel(meeting.joinUrl)}, ${meeting.title || t('shared.untitledMeeting')}`,
    onPress: () => joinMeeting(meeting),
  };
  return isCompact ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} size="small" label={t('shared.join')} />
  );
}
