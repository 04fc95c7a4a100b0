import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme-provider';

/** Fixed by https://developers.google.com/identity/branding-guidelines, so they are not tokens. */
const BRAND_COLORS = {
  light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
  dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
};
const HEIGHT = 56;

interface GoogleSignInButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

export function GoogleSignInButton({ isLoading, onPress }: GoogleSignInButtonProps): ReactElement {
  const { t } = useTranslation();
  // The opposite theme stands out as the screen's main action.
  const brandTheme = useTheme().colorScheme === 'light' ? 'dark' : 'light';
  const { color, ...frameColors } = BRAND_COLORS[brandTheme];
  const label = t(isLoading ? 'onboarding.signIn.pending' : 'onboarding.signIn.start');
  return (
    <PressableBase
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, frameColors]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      <Text variant="button" weight="medium" align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: HEIGHT / 2,
    // Overrides the dimming of a disabled control, so that the progress label keeps its contrast.
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
