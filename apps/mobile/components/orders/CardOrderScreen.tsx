import type { CardOrder } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import {
  Button,
  CardSkeleton,
  DetailHeader,
  EmptyState,
  QueryFallback,
  type QueryState,
  ScrollScreen,
} from '../ui';
import { PendingOrderScreen } from './PendingOrderScreen';

interface CardOrderScreenProps<Order> {
  /** The query for one order. It is polled while the order is pending. */
  query: QueryState & { currentData?: Order };
  /** Returns a `SuccessScreen`. */
  renderPaid: (order: Order) => ReactNode;
  /** Returns to the form after a failure. */
  onTryAgain: (order: Order) => void;
  onCancel?: () => Promise<unknown>;
}

/** The pending, failed and paid states of anything that a card can pay. */
export function CardOrderScreen<Order extends CardOrder>({
  query,
  renderPaid,
  onTryAgain,
  onCancel,
}: CardOrderScreenProps<Order>): ReactNode {
  const { t } = useTranslation();
  const order = query.currentData;
  const header = <DetailHeader title={t('orders.title')} />;

  if (!order) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback queries={[query]} skeleton={<CardSkeleton />} />
      </ScrollScreen>
    );
  }
  if (order.status === 'paid') return renderPaid(order);
  if (order.status === 'pending')
    return <PendingOrderScreen order={order} onPoll={query.refetch} onCancel={onCancel} />;

  const { status, failureCode } = order;
  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t('orders.tryAgain')} onPress={() => onTryAgain(order)} />}
    >
      <EmptyState
        illustration="declined"
        title={t(failureCode === 'declined' ? 'orders.declinedTitle' : `orders.${status}Title`)}
        message={t(failureCode ? `orders.failures.${failureCode}` : 'orders.refundedMessage')}
      />
    </ScrollScreen>
  );
}
