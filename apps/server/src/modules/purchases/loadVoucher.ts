import type { Transaction } from '../../database/runTransaction';
import type { LedgerAccount } from '../ledger/accounts';
import { createTenderTransfers } from '../ledger/createTenderTransfers';
import { postTransfers } from '../ledger/postTransfers';
import { lockOrCreateVoucher } from '../vouchers/lockVoucher';
import type { PurchaseRow } from './tables';

/** Posts the tenders of `purchase` and adds its total to the buyer's voucher for the venue. */
export async function loadVoucher(
  transaction: Transaction,
  purchase: PurchaseRow,
  now: Date,
): Promise<void> {
  const { id, userId, venueId, totalCop } = purchase;
  const voucher = await lockOrCreateVoucher(transaction, { ownerId: userId, venueId });
  const orderAccount: LedgerAccount = { kind: 'voucher_order', id };

  await postTransfers(
    transaction,
    { userId, venueId, refType: 'voucher_purchase', refId: id, createdAt: now },
    [
      ...createTenderTransfers(userId, orderAccount, purchase),
      {
        type: 'voucher_load',
        source: orderAccount,
        destination: { kind: 'voucher_purchased', id: voucher.id },
        amount: totalCop,
      },
    ],
  );
}
