import { assertWithinMaxBalance, type TopUp, type TopUpRequest } from '@cocuyo/core';
import type { Dependencies } from '../../dependencies';
import { insertCardPayment } from '../cardPayments/insertCardPayment';
import { openCheckout } from '../cardPayments/openCheckout';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { changeWalletHolds } from '../wallets/changeWalletHolds';
import { lockWallet } from '../wallets/walletQueries';
import { topUps } from './tables';
import { getTopUp } from './topUpQueries';

export async function createTopUp(
  dependencies: Dependencies,
  request: IdempotentRequest<TopUpRequest>,
): Promise<TopUp> {
  const { database, clock } = dependencies;
  const userId = request.actor.id;
  const { amountCop, paymentMethod } = request.body;

  const topUpId = await runIdempotently(database, request, {
    async execute(transaction, id) {
      assertWithinMaxBalance(await lockWallet(transaction, userId), amountCop);

      const topUp = { id, userId, amountCop, createdAt: clock.getNow() };
      await changeWalletHolds(transaction, userId, { pendingTopUpCop: amountCop });
      await transaction.insert(topUps).values(topUp);
      await insertCardPayment(transaction, { ...topUp, orderType: 'topup', paymentMethod });
      return id;
    },
    replay: async (_transaction, id) => id,
  });

  await openCheckout(dependencies, topUpId);
  return getTopUp(database, userId, topUpId);
}
