import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { giftItemSchema } from '../gifts/schemas';

const eventFields = { eventTitle: z.string(), venueName: z.string(), startsAt: timestampSchema };

/** The facts of a notification. They hold no personal data, and are formatted when displayed. */
const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'gift_received',
      'gift_claimed',
      'gift_accepted',
      'gift_declined',
      'gift_expired',
    ]),
    item: giftItemSchema,
  }),
  z.object({
    type: z.enum(['reservation_confirmed', 'reservation_declined']),
    venueName: z.string(),
    dateTime: timestampSchema,
    partySize: z.int(),
  }),
  z.object({ type: z.literal('event_cancelled'), ...eventFields }),
  z.object({
    type: z.literal('event_rescheduled'),
    ...eventFields,
    endsAt: timestampSchema,
    returnDeadline: timestampSchema.nullable().describe('Set if the move allows a return'),
  }),
  z.object({ type: z.literal('ticket_refunded'), eventTitle: z.string(), balanceCop: z.int() }),
  z.object({ type: z.literal('card_refunded'), amountCop: z.int() }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type NotificationType = NotificationContent['type'];

export const inboxNotificationSchema = z.object({
  id: idSchema,
  content: notificationContentSchema,
  actorName: z.string().nullable().describe('The user whose action the notification reports'),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

export const markNotificationsReadRequestSchema = z.object({
  newestId: idSchema.describe('This notification and all older ones are marked as read'),
});
export type MarkNotificationsReadRequest = z.infer<typeof markNotificationsReadRequestSchema>;
