import {
  ApiError,
  type Gift,
  type ManagedVenue,
  type Page,
  type PageQuery,
  type Purchase,
  type ReceiptDetail,
  type Reservation,
  type TenderAmounts,
  type Ticket,
  type TopUp,
  type User,
  type VenueEvent,
  type Wallet,
} from '@cocuyo/core';

export interface UserRecord extends User {
  password?: string;
  wallet: Wallet;
}

export interface TicketRecord extends Ticket, TenderAmounts {
  qrSecret: string;
}

export interface PurchaseRecord extends Purchase {
  item: Extract<Purchase['item'], { kind: 'tickets' }>;
  tickets: TicketRecord[];
}

/** The whole state of the fake API. Every list is newest first. */
export class FakeStore {
  readonly users: UserRecord[] = [];
  readonly venues: ManagedVenue[] = [];
  readonly events: VenueEvent[] = [];
  readonly purchases: PurchaseRecord[] = [];
  readonly tickets: TicketRecord[] = [];
  readonly topUps: (TopUp & { userId: string })[] = [];
  readonly gifts: Gift[] = [];
  readonly reservations: Reservation[] = [];
  readonly receipts: ReceiptDetail[] = [];
  readonly usersByToken = new Map<string, UserRecord>();
  readonly usersByIdentity = new Map<string, UserRecord>();
  readonly operationsByKey = new Map<string, { requestText: string; result: unknown }>();
  readonly checkoutsByOrderId = new Map<string, Checkout>();
}

/** The card payment of a pending order. */
export interface Checkout {
  order: Purchase | TopUp;
  releaseHolds: () => void;
  fulfillOrder: () => void;
}

export function getRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) {
    throw new ApiError('not_found');
  }
  return record;
}

/** The cursor is the index of the page's first item. */
export function selectPage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
