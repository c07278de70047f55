/** What a ledger transfer did. */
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
] as const;
export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

/** The kind of record that a transfer's `refId` identifies. */
export const LEDGER_REF_TYPES = ['topup', 'ticket_purchase', 'ticket'] as const;
export type LedgerRefType = (typeof LEDGER_REF_TYPES)[number];
