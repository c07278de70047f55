import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({ gap = 'medium', style, ...props }: FlexProps): ReactNode {
  return <View style={[styles.row, { gap: SPACING[gap] }, style]} {...props} />;
}

export function Column({ gap = 'medium', style, ...props }: FlexProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** Two children at opposite ends. When they do not fit, the second moves under the first. */
export function SplitRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, styles.splitRow, style]} {...props} />;
}

/** The first child of a `SplitRow`, for text that wraps. It keeps at least half of the row. */
export function SplitRowBody({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.splitRowBody, style]} {...props} />;
}

/** Takes the remaining space of its parent. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  splitRow: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.small },
  splitRowBody: { flexGrow: 1, flexBasis: '50%' },
  fill: { flex: 1 },
});
