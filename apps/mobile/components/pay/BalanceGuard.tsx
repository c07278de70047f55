import { MAX_BALANCE_COP, MAX_TOP_UP_COP, MIN_TOP_UP_COP } from '@cocuyo/core';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { Button, Notice } from '../ui';
import type { VenueTenderSelection } from './useVenueTenderSelection';

interface BalanceGuardProps {
  selection: VenueTenderSelection;
  totalCop: number;
}

/** Offers Top up instead of its child, the Pay button, while the balance is short. */
export function BalanceGuard({
  selection,
  totalCop,
  children,
}: PropsWithChildren<BalanceGuardProps>): ReactNode {
  const { t, formatCop } = useTranslation();
  const isOnline = useIsOnline();
  const { paidBalance } = selection.allocateTenders(totalCop);
  const shortfallCop = paidBalance - selection.funds.balanceCop;
  if (shortfallCop <= 0) return children;
  if (paidBalance > MAX_BALANCE_COP) {
    return (
      <Notice
        tone="error"
        message={t('payments.aboveMaxBalance', { amount: formatCop(MAX_BALANCE_COP) })}
      />
    );
  }

  const amountCop = Math.min(Math.max(shortfallCop, MIN_TOP_UP_COP), MAX_TOP_UP_COP);
  return (
    <>
      <Notice
        tone="accent"
        message={t('payments.shortfall', { amount: formatCop(shortfallCop) })}
      />
      <Button
        label={t('topUp.title')}
        icon="wallet-plus-outline"
        isDisabled={!isOnline}
        onPress={() => router.navigate({ pathname: '/top-up', params: { amountCop } })}
      />
    </>
  );
}
