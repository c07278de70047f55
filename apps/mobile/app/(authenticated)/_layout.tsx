import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotificationPresses } from '../../components/notifications/useNotificationPresses';

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: '(tabs)' };

export default function AuthenticatedLayout(): ReactNode {
  useNotificationPresses();

  return <Stack screenOptions={{ headerShown: false }} />;
}
