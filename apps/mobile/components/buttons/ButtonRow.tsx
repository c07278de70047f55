import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Flex';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="small" style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '46%' },
});
