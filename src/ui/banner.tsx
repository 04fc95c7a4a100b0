import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MessageBar, type MessageAction } from './message-bar';
import { STATUS_TONES, type StatusTone } from './status-tone';

interface BannerProps {
  tone: StatusTone;
  message: string;
  icon?: LucideIcon;
  action?: MessageAction;
}

export function Banner({ tone, message, icon, action }: BannerProps): ReactElement {
  const defaultIcon = tone === 'danger' || tone === 'warning' ? TriangleAlert : Info;
  return (
    <MessageBar
      {...STATUS_TONES[tone]}
      icon={icon ?? defaultIcon}
      message={message}
      action={action}
    />
  );
}
