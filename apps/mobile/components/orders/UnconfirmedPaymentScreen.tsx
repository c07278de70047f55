import { type ReactNode, useState } from 'react';
import { type IdempotentMutation, useTranslation } from '../../hooks';
import { Button, ConfirmationSheet, DetailHeader, EmptyState, Notice, ScrollScreen } from '../ui';

const LOCALE_SECTIONS = { guest: 'orders', staff: 'charge' } as const;

interface UnconfirmedPaymentScreenProps {
  audience?: keyof typeof LOCALE_SECTIONS;
  amountCop: number;
  mutation: Pick<IdempotentMutation<unknown, unknown>, 'error' | 'isSubmitting' | 'resetState'>;
  /** Submits the mutation's `unconfirmedBody`. */
  onRetry: () => void;
}

/** Replaces a payment form while the outcome of its last request is unknown. */
export function UnconfirmedPaymentScreen({
  audience = 'guest',
  amountCop,
  mutation,
  onRetry,
}: UnconfirmedPaymentScreenProps): ReactNode {
  const { t, formatCop, translateError } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const section = LOCALE_SECTIONS[audience];

  return (
    <ScrollScreen
      header={<DetailHeader title={t('orders.title')} />}
      footer={
        <>
          {mutation.error !== undefined && (
            <Notice tone="error" message={translateError(mutation.error)} />
          )}
          <Button
            label={t('common.retry')}
            icon="refresh"
            isLoading={mutation.isSubmitting}
            onPress={onRetry}
          />
          <Button
            label={t('orders.startOver')}
            variant="secondary"
            isDisabled={mutation.isSubmitting}
            onPress={() => setIsConfirmingReset(true)}
          />
        </>
      }
    >
      <EmptyState
        illustration="pending"
        title={t(`${section}.unconfirmedTitle`)}
        message={t(`${section}.unconfirmedMessage`, { amount: formatCop(amountCop) })}
      />
      <ConfirmationSheet
        isOpen={isConfirmingReset}
        onClose={() => setIsConfirmingReset(false)}
        title={t('orders.startOverTitle')}
        message={t('orders.startOverMessage')}
        confirmLabel={t('orders.startOverConfirm')}
        variant="destructive"
        onConfirm={mutation.resetState}
      />
    </ScrollScreen>
  );
}
