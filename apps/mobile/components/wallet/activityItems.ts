import type { LedgerEntry } from '@cocuyo/core';
import type { TranslationKey } from '../../locales';

export type ActivityKind =
  | 'topUp'
  | 'ticketPurchase'
  | 'ticketRefund'
  | 'admission'
  | 'admissionReversal'
  | 'creditLapse'
  | 'voucherPurchase'
  | 'payment'
  | 'paymentVoid'
  | 'stampReward'
  | 'stampReversal'
  | 'giftOut'
  | 'giftIn'
  | 'receipt';

/** The ledger entries of one operation. */
export interface ActivityItem extends Pick<
  LedgerEntry,
  'id' | 'refId' | 'refType' | 'venueName' | 'createdAt'
> {
  kind: ActivityKind;
  /** In the order applied, with one for each account and type. */
  entries: LedgerEntry[];
}

function getActivityKind({ refType, type, account }: LedgerEntry): ActivityKind {
  switch (refType) {
    case 'topup':
      return 'topUp';
    case 'ticket_purchase':
      return 'ticketPurchase';
    case 'voucher_purchase':
      return 'voucherPurchase';
    case 'receipt':
      return 'receipt';
    case 'gift':
      return type === 'gift_out' ? 'giftOut' : 'giftIn';
    case 'voucher':
      return type === 'stamp_reward' ? 'stampReward' : 'stampReversal';
    case 'ticket':
      if (account !== 'cover_credit') return 'ticketRefund';
      if (type === 'credit_grant') return 'admission';
      return type === 'credit_lapse' ? 'creditLapse' : 'admissionReversal';
    default:
      return type === 'refund' || type === 'reversal' ? 'paymentVoid' : 'payment';
  }
}

/** Two tickets' credit, or a voucher's two parts, are separate entries but one line to the guest. */
function prependEntry(entries: LedgerEntry[], entry: LedgerEntry): LedgerEntry[] {
  const [nextEntry, ...laterEntries] = entries;
  if (nextEntry?.account !== entry.account || nextEntry.type !== entry.type) {
    return [entry, ...entries];
  }
  const amountCop = entry.amountCop + nextEntry.amountCop;
  return [{ ...entry, amountCop, coins: entry.coins + nextEntry.coins }, ...laterEntries];
}

/** Groups `entries`, which are newest first, by the operation that posted them. */
export function groupLedgerEntries(entries: LedgerEntry[]): ActivityItem[] {
  const itemsByKey = new Map<string, ActivityItem>();
  for (const entry of entries) {
    const kind = getActivityKind(entry);
    const key = `${kind} ${entry.refId} ${entry.createdAt}`;
    const item = itemsByKey.get(key) ?? { ...entry, kind, entries: [] };
    itemsByKey.set(key, { ...item, entries: prependEntry(item.entries, entry) });
  }
  return [...itemsByKey.values()];
}

export function getEntryLabelKey({ account, type, coins }: LedgerEntry): TranslationKey {
  if (account !== 'coins') return `wallet.accounts.${account}`;
  if (coins > 0) return type === 'refund' ? 'wallet.coins.returned' : 'wallet.coins.earned';
  return type === 'spend' ? 'wallet.coins.spent' : 'wallet.coins.reversed';
}
