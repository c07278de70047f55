import type { Wallet } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BRAND_GRADIENT } from '../../constants/gradients';
import { useTranslation } from '../../hooks';
import { Badge, Column, Icon, PassCard, Row, Text } from '../ui';

export function BalancePass({ wallet }: { wallet: Wallet }): ReactNode {
  const { t, formatCop, formatCoins } = useTranslation();
  return (
    <PassCard
      gradient={BRAND_GRADIENT}
      icon="wallet"
      title="Cocuyo"
      badge={<Badge tone="onMedia" icon="star-four-points" label={formatCoins(wallet.coins)} />}
      onPress={() => router.navigate('/activity')}
    >
      <Column gap="tiny">
        <Text variant="label" color="onMedia">
          {t('wallet.balance')}
        </Text>
        <Text variant="display" color="onMedia" numberOfLines={1} adjustsFontSizeToFit>
          {formatCop(wallet.balanceCop)}
        </Text>
        {wallet.heldBalanceCop > 0 && (
          <Text variant="secondary" color="onMedia">
            {t('wallet.heldBalance', { amount: formatCop(wallet.heldBalanceCop) })}
          </Text>
        )}
        {wallet.pendingCoins > 0 && (
          <Text variant="secondary" color="onMedia">
            {t('wallet.pendingCoins', { coins: formatCoins(wallet.pendingCoins) })}
          </Text>
        )}
        <Row gap="tiny">
          <Text variant="label" color="onMedia">
            {t('wallet.viewActivity')}
          </Text>
          <Icon name="chevron-right" size={18} color="onMedia" />
        </Row>
      </Column>
    </PassCard>
  );
}
