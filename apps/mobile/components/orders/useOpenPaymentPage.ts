import type { CardOrder } from '@cocuyo/core';
import { useServices, useTranslation } from '../../hooks';
import { showToast } from '../ui';

/** Returns a function that opens the hosted page of an order, if the order has one. */
export function useOpenPaymentPage(): (order: CardOrder) => void {
  const { t } = useTranslation();
  const { browser } = useServices();
  return ({ checkoutUrl }) => {
    if (!checkoutUrl) return;
    browser
      .openPaymentPage(checkoutUrl)
      .catch(() => showToast('error', t('orders.openPageFailed')));
  };
}
