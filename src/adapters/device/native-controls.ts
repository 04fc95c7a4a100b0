import * as Haptics from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Alert, Appearance, Platform } from 'react-native';

import type {
  ConfirmationRequest,
  HapticFeedback,
  NativeControls,
  SystemAppearance,
} from '../../ports/native-controls';
import { DialogDateTimePicker, InlineDateTimePicker } from './date-time-picker';
import { logger } from './logger';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function confirm(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function applyAppearance({ theme, colorScheme, backgroundColor }: SystemAppearance): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  // A bar's style names the color of its icons.
  const barStyle = colorScheme === 'dark' ? 'light' : 'dark';
  StatusBar.setStyle(barStyle);
  if (Platform.OS === 'android') {
    NavigationBar.setStyle(barStyle);
  }
  setBackgroundColorAsync(backgroundColor).catch((error: unknown) =>
    logger.logError(`Setting backgroundColor ${backgroundColor} failed`, error),
  );
}

export const nativeControls: NativeControls = {
  confirm,
  dateTimePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  DateTimePicker: Platform.OS === 'android' ? DialogDateTimePicker : InlineDateTimePicker,
  applyAppearance,
  playHaptic(feedback) {
    HAPTICS[feedback]().catch((error: unknown) =>
      logger.logError(`Playing feedback ${feedback} failed`, error),
    );
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
