import { DAY_MS, type InboxNotification, type Page, type PageQuery } from '@cocuyo/core';
import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import type { Transaction } from '../../database/runTransaction';
import { EVERY_HOUR, type RecurringJob } from '../../jobs/job';
import { type UserRow, users } from '../accounts/tables';
import { notifications } from './tables';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

export async function listNotifications(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await executor
    .select({ notification: notifications, actorName: users.name })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(and(eq(notifications.userId, userId), isBeforeIdCursor(notifications.id, cursor)))
    .orderBy(desc(notifications.id))
    .limit(limit + 1);

  const items = rows.map(({ notification, actorName }) => ({
    id: notification.id,
    content: notification.content,
    actorName,
    readAt: notification.readAt?.toISOString() ?? null,
    createdAt: notification.createdAt.toISOString(),
  }));
  return createPage(items, limit, (notification) => notification.id);
}

export async function markNotificationsRead(
  executor: Executor,
  { userId, newestId }: { userId: string; newestId: string },
  now: Date,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt: now })
    .where(
      and(
        eq(notifications.userId, userId),
        lte(notifications.id, newestId),
        isNull(notifications.readAt),
      ),
    );
}

export async function eraseNotifications(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction.delete(notifications).where(eq(notifications.userId, user.id));
}

export const deleteOldNotificationsJob: RecurringJob = {
  name: 'deleteOldNotifications',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const cutoff = new Date(clock.getNow().getTime() - NOTIFICATION_RETENTION_MS);
    await database.delete(notifications).where(lte(notifications.createdAt, cutoff));
  },
};
