import type { CardOrder } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useIsOnline, usePolling, useTranslation } from '../../hooks';
import {
  Badge,
  Button,
  ConfirmationSheet,
  Countdown,
  DetailHeader,
  EmptyState,
  ScrollScreen,
  showToast,
} from '../ui';
import { useOpenPaymentPage } from './useOpenPaymentPage';

const POLL_INTERVAL_MS = 2_000;

interface PendingOrderScreenProps {
  order: CardOrder;
  onPoll: () => void;
  onCancel?: () => Promise<unknown>;
}

export function PendingOrderScreen({
  order,
  onPoll,
  onCancel,
}: PendingOrderScreenProps): ReactNode {
  const { t, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const openPaymentPage = useOpenPaymentPage();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  usePolling(onPoll, POLL_INTERVAL_MS);

  function cancelOrder(): void {
    onCancel?.().then(
      () => onPoll(),
      (error) => showToast('error', translateError(error)),
    );
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={t('orders.title')} />}
      footer={
        <>
          <Button
            label={t('orders.openPage')}
            icon="lock-outline"
            isDisabled={!isOnline || !order.checkoutUrl}
            onPress={() => openPaymentPage(order)}
          />
          {onCancel && (
            <Button
              label={t('orders.cancel')}
              variant="secondary"
              isDisabled={!isOnline}
              onPress={() => setIsConfirmingCancel(true)}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration="pending"
        title={t('orders.pendingTitle')}
        message={t('orders.pendingMessage')}
      >
        {order.expiresAt !== undefined && (
          <Countdown target={order.expiresAt}>
            {(time) =>
              time && (
                <Badge tone="accent" icon="timer-sand" label={t('orders.timeLeft', { time })} />
              )
            }
          </Countdown>
        )}
      </EmptyState>
      <ConfirmationSheet
        isOpen={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
        title={t('orders.cancelTitle')}
        message={t('orders.cancelMessage')}
        confirmLabel={t('orders.cancelConfirm')}
        cancelLabel={t('orders.keep')}
        variant="destructive"
        onConfirm={cancelOrder}
      />
    </ScrollScreen>
  );
}
