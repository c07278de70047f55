import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import type { CachedVoucher } from '../../store/vouchersApi';
import { Icon, Row } from '../ui';

const VARIANTS = {
  pass: { maxSize: 22, maxColumns: 10, gap: 'tiny', fill: 'onMedia', outline: 'onMedia' },
  panel: { maxSize: 44, maxColumns: 6, gap: 'small', fill: 'accentFill', outline: 'secondaryText' },
} as const;
const ICON_SIZE_RATIO = 0.6;

interface StampRowProps {
  voucher: CachedVoucher;
  variant: keyof typeof VARIANTS;
}

/** Decorative: the text beside it gives the count. The last slot shows the reward. */
export function StampRow({ voucher: { stamps, stampGoal }, variant }: StampRowProps): ReactNode {
  const { colors } = useTheme();
  const { maxSize, maxColumns, gap, fill, outline } = VARIANTS[variant];
  const innerWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.panelHorizontal);
  // Rows of equal length, so that the last slot is never alone.
  const columnCount = Math.ceil(stampGoal / Math.ceil(stampGoal / maxColumns));
  const size = Math.min(maxSize, Math.floor(innerWidth / columnCount) - SPACING[gap]);
  const slotStyle = [styles.slot, { width: size, height: size }];
  const iconSize = size * ICON_SIZE_RATIO;

  return (
    <Row aria-hidden gap={gap} style={[styles.row, { width: columnCount * (size + SPACING[gap]) }]}>
      {Array.from({ length: stampGoal }, (_, index) =>
        index < stamps ? (
          <View key={index} style={[slotStyle, { backgroundColor: colors[fill] }]}>
            <Icon name="star" size={iconSize} color="onAccent" />
          </View>
        ) : (
          <View key={index} style={[slotStyle, styles.emptySlot, { borderColor: colors[outline] }]}>
            {index === stampGoal - 1 && (
              <Icon name="gift-outline" size={iconSize} color={outline} />
            )}
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  slot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  emptySlot: { borderWidth: 1.5, opacity: 0.65 },
});
