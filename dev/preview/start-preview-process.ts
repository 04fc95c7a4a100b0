import {
  PERMISSION_IDS,
  type DeviceConditionId,
  type PermissionId,
} from '../../src/domain/device-status';
import type { ConfirmationRequest } from '../../src/ports/native-controls';
import type { AppDependencies } from '../../src/services/app-dependencies';
import type { FakePhone } from '../fake-phone';
import { DialogDateTimePicker, InlineDateTimePicker } from './controls/date-time-pickers';
import { previewStore } from './preview-store';

type SettingsTarget = PermissionId | DeviceConditionId;

function showConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed: boolean): void => {
      previewStore.setState({ confirmation: null });
      resolve(isConfirmed);
    };
    previewStore.setState({ confirmation: { request, onAnswer } });
  });
}

function isPermissionId(target: SettingsTarget): target is PermissionId {
  return PERMISSION_IDS.some((permissionId) => permissionId === target);
}

/** The stand-in for a page of system settings, after which the user returns to the app. */
async function showSystemSettings(phone: FakePhone, target: SettingsTarget): Promise<void> {
  const isAllowed = await showConfirmation({
    title: 'System settings',
    message: `A phone opens its settings for "${target}" here.`,
    confirmLabel: 'Allow',
    cancelLabel: 'Back',
    isDestructive: false,
  });
  if (!isAllowed) return;
  if (isPermissionId(target)) phone.permissionManager.setPermission(target, 'granted');
  else phone.permissionManager.setCondition(target, 'ok');
  phone.appLifecycle.reopen();
}

/** Starts a process on `phone` and adds the browser's stand-ins for the OS's own screens. */
export function startPreviewProcess(phone: FakePhone): AppDependencies {
  const dependencies = phone.startProcess();
  const { permissionManager } = dependencies;
  const isAndroid = phone.permissionManager.getPlatform() === 'android';
  return {
    ...dependencies,
    permissionManager: {
      getStatus: permissionManager.getStatus,
      requestPermission: permissionManager.requestPermission,
      openSettings: async (target) => {
        await permissionManager.openSettings(target);
        void showSystemSettings(phone, target);
      },
    },
    nativeControls: {
      confirm: showConfirmation,
      dateTimePickerPresentation: isAndroid ? 'dialog' : 'inline',
      DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
      applyAppearance: ({ colorScheme, backgroundColor }) => {
        document.body.style.backgroundColor = backgroundColor;
        previewStore.setState({ colorScheme });
      },
      // A browser has neither haptics nor a splash screen.
      playHaptic: () => {},
      hideSplashScreen: () => {},
    },
  };
}
