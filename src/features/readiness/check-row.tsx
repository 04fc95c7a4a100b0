import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import type { StatusTone } from '../../ui/status-tone';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import type { FontWeight } from '../../ui/theme/typography';

const STATUS_ICONS = { success: Check, warning: TriangleAlert, danger: X, textMuted: null };

export interface CheckStatus {
  label: string;
  tone: keyof typeof STATUS_ICONS;
}

export interface CheckAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  /** Defaults to tonal. */
  variant?: 'primary' | 'tonal';
}

interface CheckRowProps {
  icon: LucideIcon;
  iconTone?: StatusTone;
  title: string;
  /** Defaults to semibold for a row with more than one line. */
  titleWeight?: FontWeight;
  explanation?: string;
  status?: CheckStatus;
  action?: CheckAction;
}

function StatusLabel({ label, tone }: CheckStatus): ReactElement {
  const icon = STATUS_ICONS[tone];
  return (
    <View style={styles.status}>
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} style={styles.shrinkable}>
        {label}
      </Text>
    </View>
  );
}

/** A Group row for one precondition of ringing, with its status and the button that fixes it. */
export function CheckRow(props: CheckRowProps): ReactElement {
  const { icon, iconTone, title, explanation, status, action } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isSingleLine = explanation === undefined && action === undefined;
  const titleWeight = props.titleWeight ?? (isSingleLine ? 'regular' : 'semibold');
  return (
    <View style={[styles.row, isSingleLine && styles.singleLineRow]}>
      {!isLargeText && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View
          accessible
          aria-label={[title, status?.label, explanation].filter(Boolean).join(', ')}
        >
          <View style={styles.titleLine}>
            <Text weight={titleWeight} style={styles.shrinkable}>
              {title}
            </Text>
            {status && <StatusLabel {...status} />}
          </View>
          {explanation !== undefined && (
            <Text variant="caption" tone="textMuted">
              {explanation}
            </Text>
          )}
        </View>
        {action && (
          <Button
            variant="tonal"
            {...action}
            size="small"
            accessibilityLabel={t('readiness.actionLabel', {
              action: action.label,
              subject: title,
            })}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  singleLineRow: { alignItems: 'center', paddingVertical: 10 },
  content: { flex: 1, gap: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  action: { alignSelf: 'flex-start' },
});
