import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Row } from './Flex';

interface PageIndicatorProps {
  pageCount: number;
  selectedIndex: number;
}

export function PageIndicator({ pageCount, selectedIndex }: PageIndicatorProps): ReactNode {
  const { colors } = useTheme();
  if (pageCount < 2) return null;
  return (
    <Row aria-hidden gap="tiny" style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.text },
            index === selectedIndex && styles.selectedDot,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', flexWrap: 'wrap' },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, opacity: 0.3 },
  selectedDot: { width: 18, opacity: 1 },
});
