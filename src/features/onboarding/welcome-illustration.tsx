import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useFormatters } from '../../i18n/i18n-provider';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { SAMPLE_START_MINUTE } from './sample-meeting';

const HEIGHT = 252;

/** A calendar entry in front of the phone on which it rings. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatters();
  const styles = useStyles();
  const { defaultOffsetMin } = DEFAULT_SETTINGS;
  return (
    <View style={styles.canvas}>
      <View style={styles.outerWave} />
      <View style={styles.innerWave} />
      <View style={styles.phone}>
        <View style={styles.bell}>
          <Icon icon={BellRing} size={30} tone="onCard" />
        </View>
        <Text
          allowFontScaling={false}
          variant="figure"
          tone="onCard"
          numberOfLines={1}
          adjustsFontSizeToFit
          isTabular
        >
          {formatMinuteOfDay(SAMPLE_START_MINUTE - defaultOffsetMin)}
        </Text>
        <View style={styles.join}>
          <Icon icon={Video} size={18} tone="nextAlarmCard" />
        </View>
      </View>
      <View style={styles.event}>
        <IconTile icon={Calendar} />
        <View>
          <Text allowFontScaling={false} variant="label" weight="semibold">
            {t('onboarding.sample.title')}
          </Text>
          <Text allowFontScaling={false} variant="caption" tone="textMuted">
            {t('onboarding.sample.startsIn', { duration: formatDuration(defaultOffsetMin) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  outerWave: {
    position: 'absolute',
    width: HEIGHT,
    height: HEIGHT,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  innerWave: {
    position: 'absolute',
    width: HEIGHT - 52,
    height: HEIGHT - 52,
    borderRadius: RADII.full,
    backgroundColor: colors.accentContainer,
  },
  phone: {
    width: 136,
    height: 228,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.nextAlarmCard,
  },
  bell: {
    marginBottom: SPACING.xs,
    padding: 10,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.onCardMuted,
  },
  join: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 'auto',
    marginHorizontal: SPACING.xs,
    paddingVertical: 7,
    borderRadius: RADII.full,
    backgroundColor: colors.onCard,
  },
  event: {
    position: 'absolute',
    top: 130,
    minWidth: 188,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
