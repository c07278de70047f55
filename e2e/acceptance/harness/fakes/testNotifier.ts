import { createTestPermission } from './testCamera';

export function createTestNotifier() {
  let pressListener;
  let launchRoute;

  return {
    ...createTestPermission(),
    displayed: [],
    scheduled: [],

    async showNotification(notification) {
      this.displayed.push(notification);
    },
    async replaceSchedule(notifications) {
      this.scheduled = notifications;
    },
    async clearNotifications() {
      this.displayed = [];
      this.scheduled = [];
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (launchRoute) listener(launchRoute);
      launchRoute = undefined;
      return () => {
        pressListener = undefined;
      };
    },

    /** While the app is closed, the press is reported at the next launch. */
    pressNotification({ route }) {
      if (pressListener) pressListener(route);
      else launchRoute = route;
    },
  };
}
