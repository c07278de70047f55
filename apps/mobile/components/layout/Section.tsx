import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text } from '../typography/Text';
import { Column } from './Flex';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.tiny },
});
