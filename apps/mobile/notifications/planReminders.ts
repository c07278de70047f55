import { formatBogotaTime, HOUR_MS, MINUTE_MS, toEpochMs } from '@cocuyo/core';
import { groupUpcomingTickets, type TicketGroup } from '../components/tickets/ticketGroups';
import type { Translator } from '../locales';
import type { ScheduledNotification } from '../services/device/notifier';
import type { CachedTicket } from '../store/ticketsApi';

// Both exceed one hour, by which Android may delay an inexact alarm.
const EVENT_REMINDER_LEAD_MS = 3 * HOUR_MS;
const CREDIT_REMINDER_LEAD_MS = 90 * MINUTE_MS;

// Notifee allows 50 triggers on Android, and iOS keeps 64.
const MAX_REMINDER_COUNT = 50;

type Reminder = Omit<ScheduledNotification, 'channel'>;

function planEventReminder({ id, primaryTicket }: TicketGroup, { t }: Translator): Reminder[] {
  const { status, event, venue } = primaryTicket;
  if (status !== 'active' || event.status === 'cancelled') return [];
  return [
    {
      id: `event.${id}`,
      timeMs: toEpochMs(event.startsAt) - EVENT_REMINDER_LEAD_MS,
      title: event.title,
      body: t('notifications.eventReminder', {
        time: formatBogotaTime(event.startsAt),
        venue: venue.name,
      }),
      route: `/tickets/${primaryTicket.id}`,
    },
  ];
}

function planCreditReminder(
  { id, tickets }: TicketGroup,
  { t, formatCop }: Translator,
): Reminder[] {
  const ticket = tickets.find(({ creditRemainingCop }) => creditRemainingCop > 0);
  if (!ticket) return [];
  const creditCop = tickets.reduce((sum, { creditRemainingCop }) => sum + creditRemainingCop, 0);
  return [
    {
      id: `credit.${id}`,
      timeMs: toEpochMs(ticket.event.endsAt) - CREDIT_REMINDER_LEAD_MS,
      title: t('notifications.creditReminderTitle', { amount: formatCop(creditCop) }),
      body: t('notifications.creditReminder', {
        time: formatBogotaTime(ticket.event.endsAt),
        venue: ticket.venue.name,
      }),
      route: `/tickets/${ticket.id}`,
    },
  ];
}

/** Returns the soonest reminders that `tickets` need after `now`, on the same clock as `now`. */
export function planReminders(
  tickets: CachedTicket[],
  now: Date,
  translator: Translator,
): Reminder[] {
  return groupUpcomingTickets(tickets, now)
    .flatMap((group) => [
      ...planEventReminder(group, translator),
      ...planCreditReminder(group, translator),
    ])
    .filter(({ timeMs }) => timeMs > now.getTime())
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
