/** The kinds of ledger account and the unit of each. The comments name the account's `id`. */
export const ACCOUNT_UNITS = {
  // A user. `wallets` holds the running balances.
  balance: 'COP',
  coins: 'coins',
  pending_coins: 'coins',

  // A ticket. `tickets.creditRemainingCop` holds the running balance.
  cover_credit: 'COP',

  // A voucher. `vouchers` holds the running balances.
  voucher_purchased: 'COP',
  voucher_reward: 'COP',

  // A voucher purchase: it collects the tenders and passes their sum on to the voucher.
  voucher_order: 'COP',

  // A gift: the two parts of a voucher, in escrow while the gift is pending.
  gift_purchased: 'COP',
  gift_reward: 'COP',

  // An event: its ticket revenue, which is owed to the venue once the event ends.
  event_sales: 'COP',

  // A venue: the balance, coin value and purchased voucher value paid there, which is owed at once.
  venue_sales: 'COP',

  // A venue: the source of the cover credit and stamp rewards that it funds, and their destination
  // when they are spent or lapse. It is never owed.
  venue_promotions: 'COP',

  // A venue: the source of the coins earned on its confirmed receipts, which it funds.
  venue_coins: 'coins',

  // A venue: the source of its payouts, each of which reduces what it is owed.
  venue_payouts: 'COP',

  // No id: the network's own accounts.
  bank_transfers: 'COP',
  card_processor: 'COP',
  network_coins: 'coins',
  network_pending_coins: 'coins',
  network_coin_funding: 'COP',
} as const;

export type AccountKind = keyof typeof ACCOUNT_UNITS;

export interface LedgerAccount {
  kind: AccountKind;
  id: string | null;
}

/** The source of all money that enters the network. */
export const CARD_PROCESSOR_ACCOUNT: LedgerAccount = { kind: 'card_processor', id: null };

/** The destination of all money that leaves the network. */
export const BANK_TRANSFERS_ACCOUNT: LedgerAccount = { kind: 'bank_transfers', id: null };

/** Issues the coins earned in the app, and takes back the coins that are spent. */
export const NETWORK_COINS_ACCOUNT: LedgerAccount = { kind: 'network_coins', id: null };

/** Issues the coins of unconfirmed receipts, and takes them back on confirmation or rejection. */
export const NETWORK_PENDING_COINS_ACCOUNT: LedgerAccount = {
  kind: 'network_pending_coins',
  id: null,
};

/** Pays the peso value of the coins that are spent. */
export const COIN_FUNDING_ACCOUNT: LedgerAccount = { kind: 'network_coin_funding', id: null };
