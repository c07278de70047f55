import type { User } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Fill, Icon, Panel, Row, Text, Touchable } from '../ui';
import { Avatar } from './Avatar';

export function UserSummary({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t('account.title')} onPress={() => router.navigate('/account')}>
      <Panel>
        <Row gap="gutter">
          <Avatar name={user.name} />
          <Fill>
            <Text variant="heading">{user.name}</Text>
            <Text variant="secondary" color="secondaryText" numberOfLines={1}>
              {user.email}
            </Text>
          </Fill>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Panel>
    </Touchable>
  );
}
