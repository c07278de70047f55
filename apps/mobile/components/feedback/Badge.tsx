import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone, TONES } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Row } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status pill. In a column, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="tiny" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: 26,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
