// The library's own backdrop, background and handle are screen reader stops with English labels.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: SPACING.tiny,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
  },
});
