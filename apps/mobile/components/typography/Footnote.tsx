import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text } from './Text';

/** A remark under a `Group`, aligned with the group's content. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="secondary" color="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.panelHorizontal },
});
