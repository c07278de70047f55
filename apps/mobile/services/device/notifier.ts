import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event as NotifeeEvent,
  EventType,
  type Notification as NotifeeNotification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { COLORS } from '../../constants/theme';
import { createSerialQueue } from '../serialQueue';
import { keyValueStore } from './keyValueStore';
import type { PermissionAdapter, PermissionStatus } from './permission';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  route: string;
  /** The Android channel. The system settings show its `name`. */
  channel: { id: 'updates' | 'reminders'; name: string };
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch time on the phone's own clock. */
  timeMs: number;
}

export interface Notifier extends PermissionAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Schedules `notifications` and cancels every other scheduled one. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  clearNotifications(): Promise<void>;
  /** Reports presses to one listener, starting with the press that launched the app. */
  subscribeToPresses(listener: (route: string) => void): () => void;
}

const PERMISSION_REQUESTED_KEY = 'notifier.permissionRequested';
const ANDROID_13_API_LEVEL = 33;

const enqueueTask = createSerialQueue();
const pressedIds = new Set<string | undefined>();
let pressListener: ((route: string) => void) | undefined;
let pendingRoute: string | undefined;

function handlePress({ id, data }: NotifeeNotification): void {
  if (typeof data?.route !== 'string') return;
  pressedIds.add(id);
  if (pressListener) pressListener(data.route);
  else pendingRoute = data.route;
}

async function handleEvent({ type, detail }: NotifeeEvent): Promise<void> {
  if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
}

/** Android keeps returning the launching notification for as long as the activity lives. */
async function handleAndroidLaunchPress(): Promise<void> {
  const launch = await notifee.getInitialNotification();
  if (launch && !pressedIds.has(launch.notification.id)) handlePress(launch.notification);
}

// At module scope, because a press can arrive before the app renders. iOS reports the press that
// launched the app as a foreground event.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function convertSettings({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android reports DENIED before the first prompt too, and has no prompt before Android 13.
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return hasPrompt && !keyValueStore.getString(PERMISSION_REQUESTED_KEY)
    ? 'undetermined'
    : 'blocked';
}

/** Notifee parses text as HTML on Android, and the text includes names that users wrote. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function prepareNotification(notification: LocalNotification): Promise<NotifeeNotification> {
  const { id, route, channel } = notification;
  const body = escapeText(notification.body);
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { route },
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),
      smallIcon: 'notification_icon',
      color: COLORS.light.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const preparedNotification = await prepareNotification(notification);
  // Notifee throws for a time that has passed.
  if (notification.timeMs <= Date.now()) return;
  await notifee.createTriggerNotification(preparedNotification, {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.timeMs,
    // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export const notifier: Notifier = {
  getPermission: async () => convertSettings(await notifee.getNotificationSettings()),

  async requestPermission() {
    keyValueStore.set(PERMISSION_REQUESTED_KEY, 'true');
    return convertSettings(await notifee.requestPermission());
  },

  showNotification: (notification) =>
    enqueueTask(async () => {
      await notifee.displayNotification(await prepareNotification(notification));
    }),

  replaceSchedule: (notifications) =>
    enqueueTask(async () => {
      // Scheduling an existing id replaces its trigger.
      for (const id of await notifee.getTriggerNotificationIds()) {
        const isObsolete = notifications.every((notification) => notification.id !== id);
        if (isObsolete) await notifee.cancelTriggerNotification(id);
      }
      for (const notification of notifications) await scheduleNotification(notification);
    }),

  clearNotifications: () => enqueueTask(() => notifee.cancelAllNotifications()),

  subscribeToPresses(listener) {
    pressListener = listener;
    if (pendingRoute) listener(pendingRoute);
    pendingRoute = undefined;
    if (Platform.OS === 'android') handleAndroidLaunchPress().catch(console.warn);

    return () => {
      if (pressListener === listener) pressListener = undefined;
    };
  },
};
