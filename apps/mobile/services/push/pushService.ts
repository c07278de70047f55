import type { InboxNotification } from '@cocuyo/core';

/** Fetches the inbox, and returns the notifications that this phone had not seen, oldest first. */
export type FetchNewMessages = () => Promise<InboxNotification[]>;

/** A background task stays alive until the returned promise settles. */
export type MessageListener = (message: InboxNotification) => Promise<void>;

/** Delivers the user's new notifications. Each method returns a function that undoes it. */
export interface PushService {
  register(fetchNewMessages: FetchNewMessages): () => void;
  onMessage(listener: MessageListener): () => void;
}
