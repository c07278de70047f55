import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const CORNERS_PATH = [
  'M2 22V12A10 10 0 0 1 12 2H22',
  'M78 2H88A10 10 0 0 1 98 12V22',
  'M98 78V88A10 10 0 0 1 88 98H78',
  'M22 98H12A10 10 0 0 1 2 88V78',
].join('');

export function ScannerFrame(): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.68, height * 0.38);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.frame}>
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={COLORS.dark.accentFill}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Shrinks when large text leaves less room.
  frame: { flexShrink: 1 },
});
