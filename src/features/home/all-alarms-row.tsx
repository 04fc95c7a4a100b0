import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { PauseSheet } from '../pause/pause-sheet';
import { useAllAlarms } from './use-all-alarms';

export function AllAlarmsRow(): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setEnabled] = useAllAlarms();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Group>
        <View style={styles.row}>
          <Icon
            icon={isEnabled ? BellRing : BellOff}
            size={18}
            tone={isEnabled ? 'accent' : 'textMuted'}
          />
          <Text aria-hidden weight="semibold" style={styles.title}>
            {t('home.allAlarms')}
          </Text>
          {isEnabled && (
            <IconButton
              icon={CirclePause}
              variant="plain"
              accessibilityLabel={t('pause.title')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
          <Switch
            value={isEnabled}
            onChange={setEnabled}
            accessibilityLabel={t('home.allAlarms')}
          />
        </View>
      </Group>
      <PauseSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
  title: { flex: 1, paddingLeft: SPACING.sm },
});
