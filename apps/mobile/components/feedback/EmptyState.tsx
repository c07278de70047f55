import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Column } from '../layout/Flex';
import { Text } from '../typography/Text';
import { Illustration, type IllustrationProps } from './Illustration';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An illustration, a headline and an action, centered in the available space. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Column gap="cardGap" style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="small" style={styles.text}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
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
});
