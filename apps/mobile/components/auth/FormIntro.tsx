import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column, Text } from '../ui';

export function FormIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="tiny" style={styles.intro}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: SPACING.medium, paddingBottom: SPACING.tiny },
});
