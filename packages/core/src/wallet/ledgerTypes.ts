/** What a ledger transfer did. `refund` gives a tender back; `reversal` takes an award back. */
export const LEDGER_ENTRY_TYPES = [
  'topup',
  'pay',
  'earn',
  'spend',
  'claim',
  'refund',
  'gift_out',
  'gift_in',
  'credit_grant',
  'credit_lapse',
  'voucher_load',
  'stamp_reward',
  'reversal',
] as const;
export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

/** The kind of record that a transfer's `refId` identifies. */
export const LEDGER_REF_TYPES = [
  'topup',
  'ticket_purchase',
  'ticket',
  'voucher_purchase',
  'voucher',
  'venue_payment',
  'gift',
  'receipt',
  'payout',
] as const;
export type LedgerRefType = (typeof LEDGER_REF_TYPES)[number];
