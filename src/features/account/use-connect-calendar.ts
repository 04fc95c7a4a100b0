import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { connectCalendar, type ConnectErrorCode } from '../../services/sync/connect-calendar';
import { useNativeControls } from '../../ui/native-controls-context';
import { showToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';
import { useSyncErrorText } from './use-sync-error-text';

interface CalendarConnection {
  /** Resolves to true once connected. A call during a sign-in resolves to false at once. */
  connect: () => Promise<boolean>;
  isConnecting: boolean;
  /** Explains the latest attempt's failure. A cancelled sign-in is not a failure. */
  errorMessage: string | null;
}

export function useConnectCalendar({ showsToast = true } = {}): CalendarConnection {
  const services = useServices();
  const { t } = useTranslation();
  const nativeControls = useNativeControls();
  const getErrorText = useSyncErrorText();
  const [isConnecting, setIsConnecting] = useState(false);
  const [errorCode, setErrorCode] = useState<ConnectErrorCode | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function connect(): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsConnecting(true);
    setErrorCode(null);
    const result = await connectCalendar(services, (emails) =>
      nativeControls.confirm({
        title: t('account.replace.title', emails),
        message: t('account.replace.message', emails),
        confirmLabel: t('account.replace.confirm'),
        cancelLabel: t('shared.cancel'),
        isDestructive: true,
      }),
    );
    isPendingRef.current = false;
    setIsConnecting(false);
    if (result.type === 'failed') {
      // A grant that is rejected directly after the sign-in lacks the calendar scope.
      const code = result.code === 'reconnect' ? 'accessDenied' : result.code;
      setErrorCode(code);
      const message = getErrorText(code);
      if (showsToast) {
        showToast({ type: 'error', message });
      } else {
        // A native screen reader does not announce the caller's inline message.
        AccessibilityInfo.announceForAccessibility(message);
      }
    }
    return result.type === 'connected';
  }

  return { connect, isConnecting, errorMessage: errorCode && getErrorText(errorCode) };
}
