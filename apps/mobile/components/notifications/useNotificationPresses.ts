import { useEffect } from 'react';
import { useServices } from '../../hooks';
import { openNotificationRoute } from './openNotificationRoute';

/** Opens the screen of each pressed system notification, including one that launched the app. */
export function useNotificationPresses(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToPresses(openNotificationRoute), [notifier]);
}
