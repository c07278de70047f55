import { assertWithinMaxBalance } from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { CardOrderHandler } from '../cardPayments/cardOrderHandlers';
import { CARD_PROCESSOR_ACCOUNT } from '../ledger/accounts';
import { postTransfers } from '../ledger/postTransfers';
import { changeWalletHolds } from '../wallets/changeWalletHolds';
import { getWallet } from '../wallets/walletQueries';
import { topUps } from './tables';

export const topUpOrderHandler: CardOrderHandler = {
  table: topUps,

  async fulfillOrder(transaction, topUpId, now) {
    const { userId, amountCop, status } = requireRow(
      await transaction.select().from(topUps).where(eq(topUps.id, topUpId)),
    );
    if (status === 'pending') {
      await changeWalletHolds(transaction, userId, { pendingTopUpCop: -amountCop });
    } else {
      assertWithinMaxBalance(await getWallet(transaction, userId), amountCop);
    }

    await postTransfers(
      transaction,
      { userId, venueId: null, refType: 'topup', refId: topUpId, createdAt: now },
      [
        {
          type: 'topup',
          source: CARD_PROCESSOR_ACCOUNT,
          destination: { kind: 'balance', id: userId },
          amount: amountCop,
        },
      ],
    );
  },

  async failPendingOrder(transaction, topUpId, failureCode) {
    const [topUp] = await transaction
      .update(topUps)
      .set({ status: 'failed', failureCode })
      .where(and(eq(topUps.id, topUpId), eq(topUps.status, 'pending')))
      .returning();
    if (topUp) {
      await changeWalletHolds(transaction, topUp.userId, { pendingTopUpCop: -topUp.amountCop });
    }
  },
};
