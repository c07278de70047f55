import {
  MAX_TICKETS_PER_PURCHASE,
  type PurchaseRequest,
  type SpendableFunds,
  type TicketType,
  type VenueEvent,
} from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { type IdempotentMutation, useTranslation } from '../../hooks';
import { PayButton } from '../orders/PayButton';
import { DetailHeader, Group, ListRow, Notice, ScrollScreen, Stepper } from '../ui';
import { EventHeader } from '../venues/EventHeader';
import { ReturnTermsNote } from './ReturnTermsNote';
import { TenderSelector } from './TenderSelector';
import { useTenderSelection } from './useTenderSelection';

interface CheckoutFormProps {
  event: VenueEvent;
  ticketType: TicketType;
  funds: SpendableFunds;
  initialQuantity: number;
  mutation: IdempotentMutation<PurchaseRequest, unknown>;
  onSubmit: (request: PurchaseRequest) => void;
}

export function CheckoutForm({
  event,
  ticketType,
  funds,
  initialQuantity,
  mutation,
  onSubmit,
}: CheckoutFormProps): ReactNode {
  const { t, formatCop } = useTranslation();
  const [selectedQuantity, setSelectedQuantity] = useState(initialQuantity);
  const maxQuantity = Math.min(ticketType.available, MAX_TICKETS_PER_PURCHASE);
  const quantity = Math.max(1, Math.min(selectedQuantity, maxQuantity));
  const totalCop = ticketType.priceCop * quantity;
  const creditCop = ticketType.creditCop * quantity;
  const selection = useTenderSelection(funds);
  const isSoldOut = ticketType.available === 0;
  const payLabel =
    totalCop > 0 ? t('checkout.pay', { amount: formatCop(totalCop) }) : t('checkout.getFree');

  function handlePay(): void {
    const { paidBalance, paidCoins } = selection.allocateTenders(totalCop);
    onSubmit({
      ticketTypeId: ticketType.id,
      quantity,
      expectedTotalCop: totalCop,
      paidBalance,
      paidCoins,
    });
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={t('checkout.title')} />}
      footer={
        <PayButton
          label={isSoldOut ? t('venues.soldOut') : payLabel}
          isDisabled={isSoldOut}
          mutation={mutation}
          onPress={handlePay}
        />
      }
    >
      <Group>
        <EventHeader event={event} />
        <ListRow
          title={ticketType.name}
          subtitle={totalCop > 0 ? formatCop(ticketType.priceCop) : t('common.free')}
          trailing={
            <Stepper value={quantity} min={1} max={maxQuantity} onChange={setSelectedQuantity} />
          }
        />
      </Group>
      {creditCop > 0 && (
        <Notice
          tone="success"
          icon="glass-cocktail"
          message={t('checkout.credit', { amount: formatCop(creditCop) })}
        />
      )}
      {totalCop > 0 && <TenderSelector selection={selection} totalCop={totalCop} />}
      <ReturnTermsNote event={event} ticketType={ticketType} />
    </ScrollScreen>
  );
}
