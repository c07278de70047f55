import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { BrandMark } from '../auth/BrandMark';
import { Avatar } from '../profile/Avatar';
import { Column, ScrollScreen, Text } from '../ui';

interface LockLayoutProps {
  userName: string;
  title: string;
  message: string;
}

/** The user's avatar above a message. `children` are the buttons. */
export function LockLayout({
  userName,
  title,
  message,
  children,
}: PropsWithChildren<LockLayoutProps>): ReactNode {
  const { colorScheme } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ScrollScreen>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Column style={styles.brand}>
        <BrandMark />
      </Column>
      <Column gap="large" style={styles.hero}>
        <Avatar name={userName} size="large" />
        <Column gap="small">
          <Text variant="headline" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      <Column gap="tiny">{children}</Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: SPACING.cardGap },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
  },
});
