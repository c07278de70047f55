import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Column } from '../layout/Flex';
import { Text } from '../typography/Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An illustration, a headline and an action, centered in the available space. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Column gap="cardGap" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="small" style={styles.text}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
  },
  text: { maxWidth: 320 },
  action: { minWidth: 200 },
});
