import { getSpendableFunds, type SpendableFunds } from '@cocuyo/core';
import { router } from 'expo-router';
import { type IdempotentMutation, type MutationTrigger, useIdempotentMutation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { type PurchaseSummary, useGetPendingPurchasesQuery } from '../../store/purchasesApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { useOpenPaymentPage } from '../orders/useOpenPaymentPage';
import type { QueryState } from '../ui';

interface PurchaseState<Request> {
  walletQuery: QueryState;
  /** Includes the funds held by the pending purchase of the same kind, which a new one replaces. */
  funds: SpendableFunds | undefined;
  mutation: IdempotentMutation<Request, PurchaseSummary>;
  /** On success, replaces the screen with the purchase, and opens its payment page if it has one. */
  submitPurchase: (request: Request) => Promise<void>;
}

export function usePurchase<Request>(
  kind: PurchaseSummary['item']['kind'],
  operationName: string,
  createPurchase: MutationTrigger<Request, PurchaseSummary>,
): PurchaseState<Request> {
  const walletQuery = useGetWalletQuery(undefined, ALWAYS_REFETCH);
  const { data: pendingPurchases } = useGetPendingPurchasesQuery(undefined, ALWAYS_REFETCH);
  const mutation = useIdempotentMutation(operationName, createPurchase);
  const openPaymentPage = useOpenPaymentPage();

  async function submitPurchase(request: Request): Promise<void> {
    const purchase = await mutation.submitRequest(request);
    if (!purchase) return;
    router.replace(`/purchases/${purchase.id}`);
    openPaymentPage(purchase);
  }

  const replacedPurchase = pendingPurchases?.find(({ item }) => item.kind === kind);
  const funds = walletQuery.data && getSpendableFunds(walletQuery.data, replacedPurchase);
  return { walletQuery, funds, mutation, submitPurchase };
}
