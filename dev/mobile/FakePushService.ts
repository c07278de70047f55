import { DAY_MS, type NotificationSource } from '@cocuyo/core';
import type {
  FetchNewMessages,
  MessageListener,
  PushService,
} from '@cocuyo/mobile/services/push/pushService';

const SAMPLE_VENUE = { venueId: '00000000-0000-0000-0000-000000000000', venueName: 'La Tumbadora' };

/** Emits sample messages on demand, alongside the messages of `delegate` if there is one. */
export class FakePushService implements PushService {
  private readonly listeners = new Set<MessageListener>();
  private readonly delegate: PushService | undefined;

  constructor(delegate?: PushService) {
    this.delegate = delegate;
  }

  register(fetchNewMessages: FetchNewMessages): () => void {
    const unregister = this.delegate?.register(fetchNewMessages);
    return () => unregister?.();
  }

  onMessage(listener: MessageListener): () => void {
    const unsubscribe = this.delegate?.onMessage(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribe?.();
      this.listeners.delete(listener);
    };
  }

  emitGiftReceived(): Promise<void> {
    return this.emitMessage({
      actorName: 'Mariana Lozano',
      content: {
        type: 'gift_received',
        item: { type: 'voucher', ...SAMPLE_VENUE, amountCop: 50_000 },
      },
    });
  }

  emitReservationConfirmed(): Promise<void> {
    return this.emitMessage({
      actorName: null,
      content: {
        type: 'reservation_confirmed',
        venueName: SAMPLE_VENUE.venueName,
        dateTime: new Date(Date.now() + DAY_MS).toISOString(),
        partySize: 4,
      },
    });
  }

  private async emitMessage(source: NotificationSource): Promise<void> {
    const createdAt = new Date().toISOString();
    const message = { ...source, id: `sample-${createdAt}`, readAt: null, createdAt };
    await Promise.all([...this.listeners].map((listener) => listener(message)));
  }
}
