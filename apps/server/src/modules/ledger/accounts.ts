/** The kinds of ledger account and the unit of each. The comments name the account's `id`. */
export const ACCOUNT_UNITS = {
  // A user. `wallets` holds the running balances.
  balance: 'COP',
  coins: 'coins',
  pending_coins: 'coins',

  // A ticket. `tickets.creditRemainingCop` holds the running balance.
  cover_credit: 'COP',

  // An event: its ticket revenue, which is owed to the venue once the event ends.
  event_sales: 'COP',

  // A venue: the source of the cover credit that the venue funds.
  venue_promotions: 'COP',

  // No id: the network's own accounts.
  card_processor: 'COP',
  network_coins: 'coins',
  network_coin_funding: 'COP',
} as const;

export type AccountKind = keyof typeof ACCOUNT_UNITS;

export interface LedgerAccount {
  kind: AccountKind;
  id: string | null;
}

/** The source of all money that enters the network. */
export const CARD_PROCESSOR_ACCOUNT: LedgerAccount = { kind: 'card_processor', id: null };

/** Issues the coins earned in the app, and takes back the coins that are spent. */
export const NETWORK_COINS_ACCOUNT: LedgerAccount = { kind: 'network_coins', id: null };

/** Pays the peso value of the coins that are spent. */
export const COIN_FUNDING_ACCOUNT: LedgerAccount = { kind: 'network_coin_funding', id: null };
