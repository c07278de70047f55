import { showToast } from '@cocuyo/mobile/components/feedback/toast';
import type { Notifier } from '@cocuyo/mobile/services/device/notifier';
import { createPollingPushService } from '@cocuyo/mobile/services/push/pollingPushService';
import { FakePushService } from '../../mobile/FakePushService';
import { createFakePermission } from './fakePermission';

/** Shows a notification as a toast, and lists the schedule under `reminders` in session storage. */
export const fakeNotifier: Notifier = {
  ...createFakePermission('notifications'),
  showNotification: async ({ title, body }) => showToast('success', `${title}. ${body}`),
  replaceSchedule: async (schedule) =>
    sessionStorage.setItem('reminders', JSON.stringify(schedule)),
  clearNotifications: async () => sessionStorage.removeItem('reminders'),
  subscribeToPresses: () => () => undefined,
};

// A browser has no background task.
export const fakePush = new FakePushService(
  createPollingPushService({ register: () => () => undefined }),
);

// For the browser's console: `fakePush.emitGiftReceived()`.
Object.assign(globalThis, { fakePush });
