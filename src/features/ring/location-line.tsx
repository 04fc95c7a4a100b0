import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';

/** Says where to go for a meeting that has no link. */
export function LocationLine(props: { location: string; isCentered?: boolean }): ReactElement {
  const { location, isCentered = false } = props;
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <Icon icon={MapPin} size={isCentered ? 20 : 16} tone="accent" />
      <Text
        variant={isCentered ? 'button' : 'label'}
        weight="medium"
        numberOfLines={3}
        style={styles.location}
      >
        {location}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: SPACING.xs },
  centered: { justifyContent: 'center' },
  location: { flexShrink: 1 },
});
