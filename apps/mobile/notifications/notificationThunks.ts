import { formatNotification, type InboxNotification, type Page } from '@cocuyo/core';
import { getTranslator, type Translator } from '../locales';
import { api } from '../store/api';
import type { AppThunk } from '../store/createStore';
import { notificationsApi, TAGS_CHANGED_BY_NOTIFICATION } from '../store/notificationsApi';
import { flattenPages } from '../store/pagination';
import { restoreSession } from '../store/sessionThunks';
import { ticketsApi } from '../store/ticketsApi';
import { getNotificationRoute } from './notificationRoutes';
import { planReminders } from './planReminders';

const { getNotifications } = notificationsApi.endpoints;
const { getUpcomingTickets } = ticketsApi.endpoints;

const FETCH_ONCE = { forceRefetch: true, subscribe: false };

type CachedInbox = { pages: Page<InboxNotification>[] } | undefined;

export const selectUpcomingTickets = getUpcomingTickets.select();

function getCurrentTranslator(): AppThunk<Translator> {
  return (_dispatch, getState, { services }) =>
    getTranslator(getState().preferences.language, services.localization.languageCode);
}

/**
 * Returns the unread notifications that the cached inbox lacks, oldest first. Those that the app
 * syncs when it opens are therefore not delivered again as messages.
 */
export function fetchNewMessages(): AppThunk<Promise<InboxNotification[]>> {
  return async (dispatch, getState, { storage }) => {
    // After a background launch, no screen has restored the session.
    if (getState().session.status === 'restoring') await dispatch(restoreSession());
    const { user } = getState().session;
    if (!user) return [];

    const cachedInbox = storage.getUserCache(user.id).read(getNotifications.name) as CachedInbox;
    const { data: inbox } = await dispatch(getNotifications.initiate(undefined, FETCH_ONCE));
    if (!cachedInbox) return [];

    const knownIds = new Set(flattenPages(cachedInbox)?.map(({ id }) => id));
    return (flattenPages(inbox) ?? [])
      .filter(({ id, readAt }) => readAt === null && !knownIds.has(id))
      .reverse();
  };
}

/** Makes the scheduled reminders match the cached tickets. */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { data: tickets } = selectUpcomingTickets(getState());
    if (!tickets || !getState().session.user) return;

    const translator = dispatch(getCurrentTranslator());
    const channel = {
      id: 'reminders',
      name: translator.t('notifications.channels.reminders'),
    } as const;
    const { offsetMs } = getState().clock;
    const serverTime = new Date(services.clock.getTimeMs() + offsetMs);
    const schedule = planReminders(tickets, serverTime, translator).map((reminder) => ({
      ...reminder,
      channel,
      timeMs: reminder.timeMs - offsetMs,
    }));
    await services.notifier.replaceSchedule(schedule).catch(console.warn);
  };
}

/** Displays `message` and refreshes whatever it may have changed. */
export function handleMessage(message: InboxNotification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!getState().session.user) return;
    dispatch(api.util.invalidateTags([...TAGS_CHANGED_BY_NOTIFICATION]));
    // Explicit, because no screen subscribes to the tickets in a background task.
    const ticketSync = dispatch(getUpcomingTickets.initiate(undefined, FETCH_ONCE));

    const { t, language } = dispatch(getCurrentTranslator());
    await services.notifier
      .showNotification({
        ...formatNotification(message, language),
        id: message.id,
        route: getNotificationRoute(message),
        channel: { id: 'updates', name: t('notifications.channels.updates') },
      })
      .catch(console.warn);

    await ticketSync;
    await dispatch(syncReminders());
  };
}
