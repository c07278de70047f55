import type { Role } from '@cocuyo/core';
import type { Dependencies } from '@cocuyo/server/dependencies';
import type { Actor } from '@cocuyo/server/modules/accounts/sessions';
import type { IdempotentRequest } from '@cocuyo/server/modules/idempotency/runIdempotently';
import type { FakeCardProcessor } from '../cardProcessor/FakeCardProcessor';

export interface SeedContext {
  dependencies: Dependencies;
  cardProcessor: FakeCardProcessor;
  /** The users of dev/accounts.json. */
  logins: Record<Role, Actor>;
  /** Guests with no password, who give the staff venue some activity. */
  otherGuests: Actor[];
  staffVenueId: string;
  /** The event in progress at the staff venue. */
  currentEventId: string;
}

/** Builds the request of an idempotent operation that runs once for each `actor` and `key`. */
export function createSeedRequest<Body>(
  actor: Actor,
  key: string,
  body: Body,
): IdempotentRequest<Body> {
  return { actor, url: '/seed', headers: { 'idempotency-key': `seed:${key}` }, body };
}
