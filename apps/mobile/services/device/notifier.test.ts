import { AuthorizationStatus } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
// Under Jest, react-native-mmkv keeps its data in memory and calls no Nitro module.
jest.mock('react-native-nitro-modules', () => ({}));

const NOTIFICATION = {
  id: 'event.1',
  title: 'Viernes de salsa',
  body: 'Starts at 22:00',
  route: '/tickets/1',
  channel: { id: 'reminders', name: 'Reminders' },
};
const PRESSED_NOTIFICATION = { id: 'event.1', data: { route: '/tickets/1' } };

/** Evaluates the adapter again, as a new process would. */
function loadNotifier() {
  jest.resetModules();
  const { default: notifee, EventType } = jest.requireMock('@notifee/react-native');
  const { notifier } = jest.requireActual('./notifier');
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const emitPress = () =>
    handleEvent({ type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } });
  return { notifee, notifier, emitPress };
}

it("schedules a notification that Notifee's validators accept", async () => {
  const { notifee, notifier } = loadNotifier();
  const timeMs = Date.now() + 3_600_000;

  await notifier.replaceSchedule([{ ...NOTIFICATION, timeMs }]);

  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject(PRESSED_NOTIFICATION);
  expect(validateTrigger(trigger)).toMatchObject({ timestamp: timeMs });
});

it('cancels only the triggers that are not in the new schedule', async () => {
  const { notifee, notifier } = loadNotifier();
  notifee.getTriggerNotificationIds.mockResolvedValue(['event.1', 'event.2']);

  await notifier.replaceSchedule([{ ...NOTIFICATION, timeMs: Date.now() + 3_600_000 }]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['event.2']]);
});

it('escapes markup only where Notifee would interpret it', async () => {
  const { notifee, notifier } = loadNotifier();

  await notifier.showNotification({ ...NOTIFICATION, body: '<b>Ana & Luis' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b>Ana &amp; Luis', ios: '<b>Ana & Luis' }),
  );
});

it('reports a launching press once, although Notifee reports it in two ways', async () => {
  const { notifee, notifier, emitPress } = loadNotifier();
  notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
  await emitPress();
  const listener = jest.fn();

  notifier.subscribeToPresses(listener);
  await notifee.getInitialNotification();

  expect(listener.mock.calls).toEqual([['/tickets/1']]);
});

describe('a permission that the system reports as denied', () => {
  function loadDeniedNotifier(platformVersion) {
    const { notifee, notifier } = loadNotifier();
    const settings = { authorizationStatus: AuthorizationStatus.DENIED };
    notifee.getNotificationSettings.mockResolvedValue(settings);
    notifee.requestPermission.mockResolvedValue(settings);
    const { Platform: loadedPlatform } = jest.requireActual('react-native');
    jest.spyOn(loadedPlatform, 'Version', 'get').mockReturnValue(platformVersion);
    return notifier;
  }

  it('can still be requested only on Android, before its first prompt', async () => {
    expect(await loadDeniedNotifier(33).getPermission()).toBe(
      Platform.select({ android: 'undetermined', ios: 'blocked' }),
    );
  });

  it('is blocked after the prompt', async () => {
    expect(await loadDeniedNotifier(33).requestPermission()).toBe('blocked');
  });

  it('is blocked before API level 33, which has no prompt', async () => {
    expect(await loadDeniedNotifier(32).getPermission()).toBe('blocked');
  });
});
