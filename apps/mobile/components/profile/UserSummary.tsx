import type { User } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Fill, Panel, Row, Text } from '../ui';

export function UserSummary({ user }: { user: User }): ReactNode {
  const { colors } = useTheme();
  const [initial = ''] = user.name;
  return (
    <Panel>
      <Row gap="gutter">
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentFill }]}>
          <Text variant="headline" color="onAccent" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        </View>
        <Fill>
          <Text variant="heading">{user.name}</Text>
          <Text variant="secondary" color="secondaryText" numberOfLines={1}>
            {user.email}
          </Text>
        </Fill>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
