import {
  hasEventEnded,
  type ManifestEvent,
  type ManifestIndex,
  type ManifestTicket,
} from '@cocuyo/core';
import type { KeyValueStore } from '../device/keyValueStore';
import { createJsonStorage, type JsonStorage } from '../storage/jsonStorage';
import { loadStoredMap, type StoredMap } from '../storage/storedMap';

type LocalChange = Pick<ManifestTicket, 'status' | 'usedAt'>;
type LocalChanges = [ticketId: string, change: LocalChange][];
export type LocalTicket = ManifestTicket & { venueId: string; event: ManifestEvent };

export interface ManifestSummary {
  /** When the last complete refresh began, or null before the first. */
  refreshedAt: string | null;
  soldCount: number;
  admittedCount: number;
  conflictCount: number;
}

/**
 * Tonight's tickets, stored on the phone. This phone's admissions and reversals are kept apart from
 * the server's rows, so that a row which was read before one of them cannot undo it.
 */
export class DoorManifest {
  /** By event id. */
  readonly syncTokens: StoredMap<string>;
  private readonly tickets: StoredMap<ManifestTicket>;
  private readonly localChanges: StoredMap<LocalChange>;
  private readonly metadata: JsonStorage;
  private readonly soldIds = new Set<string>();
  private readonly admittedIds = new Set<string>();
  private index: ManifestIndex | undefined;

  constructor(store: KeyValueStore) {
    this.syncTokens = loadStoredMap(store, 'syncToken.');
    this.tickets = loadStoredMap(store, 'ticket.');
    this.localChanges = loadStoredMap(store, 'localChange.');
    this.metadata = createJsonStorage(store, 'metadata.');
    this.index = this.metadata.read('index') as ManifestIndex | undefined;
    for (const ticketId of [...this.tickets.entries.keys(), ...this.localChanges.entries.keys()]) {
      this.updateCounts(ticketId);
    }
  }

  findTicket(ticketId: string): LocalTicket | undefined {
    const ticket = this.tickets.entries.get(ticketId);
    const event = this.index?.events.find(({ id }) => id === ticket?.eventId);
    if (!this.index || !ticket || !event) return undefined;
    const localChange = this.localChanges.entries.get(ticketId);
    return { ...ticket, ...localChange, event, venueId: this.index.venueId };
  }

  getSummary(): ManifestSummary {
    return {
      refreshedAt: (this.metadata.read('refreshedAt') as string | undefined) ?? null,
      soldCount: this.soldIds.size,
      admittedCount: this.admittedIds.size,
      conflictCount: this.index?.conflictCount ?? 0,
    };
  }

  hasLastEventEnded(now: Date): boolean {
    const events = this.index?.events ?? [];
    return events.length > 0 && events.every((event) => hasEventEnded(event, now));
  }

  markUsed(ticketId: string, usedAt: string): void {
    this.localChanges.set(ticketId, { status: 'used', usedAt });
    this.updateCounts(ticketId);
  }

  markUnused(ticketId: string): void {
    this.localChanges.set(ticketId, { status: 'active', usedAt: null });
    this.updateCounts(ticketId);
  }

  listLocalChanges(): LocalChanges {
    return [...this.localChanges.entries];
  }

  /** Replaces the events, and deletes the tickets of any event that is no longer among them. */
  saveIndex(index: ManifestIndex): void {
    const eventIds = new Set(index.events.map(({ id }) => id));
    for (const eventId of this.syncTokens.entries.keys()) {
      if (!eventIds.has(eventId)) this.syncTokens.delete(eventId);
    }
    for (const { id, eventId } of this.tickets.entries.values()) {
      if (eventIds.has(eventId)) continue;
      this.tickets.delete(id);
      this.updateCounts(id);
    }
    this.metadata.write('index', index);
    this.index = index;
  }

  saveTickets(tickets: ManifestTicket[]): void {
    for (const ticket of tickets) {
      this.tickets.set(ticket.id, ticket);
      this.updateCounts(ticket.id);
    }
  }

  /** `confirmedChanges` are the local changes that the server had when the refresh began. */
  completeRefresh(startedAt: Date, confirmedChanges: LocalChanges): void {
    for (const [ticketId, change] of confirmedChanges) {
      const hasChangedAgain = this.localChanges.entries.get(ticketId) !== change;
      if (hasChangedAgain) continue;
      this.localChanges.delete(ticketId);
      this.updateCounts(ticketId);
    }
    this.metadata.write('refreshedAt', startedAt.toISOString());
  }

  private updateCounts(ticketId: string): void {
    const ticket = this.localChanges.entries.get(ticketId) ?? this.tickets.entries.get(ticketId);
    this.soldIds.delete(ticketId);
    this.admittedIds.delete(ticketId);
    if (ticket && ticket.status !== 'returned') this.soldIds.add(ticketId);
    if (ticket?.status === 'used') this.admittedIds.add(ticketId);
  }
}
