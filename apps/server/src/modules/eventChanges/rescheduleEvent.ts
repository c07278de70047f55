import {
  ApiError,
  assertEventOpen,
  getBusinessDate,
  getDoorOpenTime,
  MIN_RESCHEDULE_NOTICE_HOURS,
  type RescheduleEventRequest,
  type VenueEvent,
} from '@cocuyo/core';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isEqual } from 'date-fns/isEqual';
import { and, eq, gt, or } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { assertFutureEndTime } from '../events/createEvent';
import { getEvent } from '../events/eventQueries';
import { lockManagedEvent } from '../events/lockManagedEvent';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { getVenueRow } from '../venues/venueQueries';
import { notifyTicketHoldersJob } from './notifyTicketHolders';

async function enqueueHolderNotifications(
  transaction: Transaction,
  event: EventRow,
  returnDeadline: Date | null,
): Promise<void> {
  const venue = await getVenueRow(transaction, event.venueId);
  await enqueueJob(transaction, notifyTicketHoldersJob, {
    eventId: event.id,
    deduplicationKey: `event_rescheduled:${generateId()}`,
    content: {
      type: 'event_rescheduled',
      eventTitle: event.title,
      venueName: venue.name,
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
      returnDeadline: returnDeadline?.toISOString() ?? null,
    },
  });
}

/**
 * Returns close when the door opens. Moved to an earlier date at short notice, an event would end,
 * and be owed to the venue, before its holders could return their tickets.
 */
async function assertHoldersCanReturn(
  transaction: Transaction,
  event: EventRow,
  startsAt: Date,
  now: Date,
): Promise<void> {
  const isEarlierDate = getBusinessDate(startsAt) < getBusinessDate(event.startsAt);
  // After a change of date, an earlier hour also shortens the return period that holders were given.
  const isEarlierAfterDateChange = event.dateRevision > 0 && startsAt < event.startsAt;
  const shortensReturnPeriod = isEarlierDate || isEarlierAfterDateChange;
  const noticeHours = differenceInHours(getDoorOpenTime({ startsAt }), now);
  if (!shortensReturnPeriod || noticeHours >= MIN_RESCHEDULE_NOTICE_HOURS) {
    return;
  }
  const orderedTypeCount = await transaction.$count(
    ticketTypes,
    and(eq(ticketTypes.eventId, event.id), or(gt(ticketTypes.sold, 0), gt(ticketTypes.held, 0))),
  );
  if (orderedTypeCount > 0) {
    throw new ApiError('reschedule_too_soon', { details: { field: 'startsAt' } });
  }
}

/**
 * Changes only the event's row: admission, return deadlines, gift expiry and the lapse of cover
 * credit all derive from it.
 */
export function rescheduleEvent(
  { database, clock }: Dependencies,
  actor: Actor,
  eventId: string,
  request: RescheduleEventRequest,
): Promise<VenueEvent> {
  const now = clock.getNow();
  const schedule = { startsAt: new Date(request.startsAt), endsAt: new Date(request.endsAt) };

  return runTransaction(database, async (transaction) => {
    const event = await lockManagedEvent(transaction, actor, eventId);
    assertEventOpen(event, now);
    assertFutureEndTime(request, now);
    if (isEqual(schedule.startsAt, event.startsAt) && isEqual(schedule.endsAt, event.endsAt)) {
      return getEvent(transaction, eventId);
    }
    await assertHoldersCanReturn(transaction, event, schedule.startsAt, now);

    const hasDateChanged = getBusinessDate(schedule.startsAt) !== getBusinessDate(event.startsAt);
    await transaction
      .update(events)
      .set({ ...schedule, dateRevision: event.dateRevision + (hasDateChanged ? 1 : 0) })
      .where(eq(events.id, eventId));

    const doorOpenTime = getDoorOpenTime(schedule);
    const returnDeadline = hasDateChanged && now < doorOpenTime ? doorOpenTime : null;
    await enqueueHolderNotifications(transaction, { ...event, ...schedule }, returnDeadline);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'event_rescheduled',
      venueId: event.venueId,
      targetId: eventId,
      details: {
        ...request,
        previousStartsAt: event.startsAt.toISOString(),
        previousEndsAt: event.endsAt.toISOString(),
      },
      createdAt: now,
    });
    return getEvent(transaction, eventId);
  });
}
