import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import { Button, DetailHeader, EmptyState, Notice, ScrollScreen } from '../ui';
import type { PaymentMutation } from './usePaymentMutation';

/** Replaces the form while a payment is unconfirmed, and asks for its outcome on each reconnect. */
export function PaymentResolutionScreen({ mutation }: { mutation: PaymentMutation }): ReactNode {
  const { t, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const { unconfirmedBody, error, isSubmitting } = mutation;

  function resolvePayment(): void {
    if (unconfirmedBody) void mutation.submitRequest(unconfirmedBody);
  }

  const handleOnline = useEffectEvent(resolvePayment);
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);

  return (
    <ScrollScreen
      header={<DetailHeader title={t('orders.title')} />}
      footer={
        <>
          {isOnline && error !== undefined && (
            <Notice tone="error" message={translateError(error)} />
          )}
          <Button
            label={t('common.retry')}
            icon="refresh"
            isLoading={isSubmitting}
            onPress={resolvePayment}
          />
        </>
      }
    >
      <EmptyState
        illustration="pending"
        title={t('payments.resolvingTitle')}
        message={t('payments.resolvingMessage')}
      />
    </ScrollScreen>
  );
}
