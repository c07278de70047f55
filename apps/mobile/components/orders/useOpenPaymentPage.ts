import type { CardOrder } from '@cocuyo/core';
import { useAppDispatch, useServices, useTranslation } from '../../hooks';
import { deferLock } from '../../store/appLockThunks';
import { showToast } from '../ui';

/** Returns a function that opens the hosted page of an order, if the order has one. */
export function useOpenPaymentPage(): (order: CardOrder) => void {
  const { t } = useTranslation();
  const { browser } = useServices();
  const dispatch = useAppDispatch();
  return ({ checkoutUrl }) => {
    if (!checkoutUrl) return;
    dispatch(deferLock());
    browser
      .openPaymentPage(checkoutUrl)
      .catch(() => showToast('error', t('orders.openPageFailed')));
  };
}
