import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useGiftLink } from '../../components/gifts/useGiftLink';
import { useNotificationPresses } from '../../components/notifications/useNotificationPresses';

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: '(tabs)' };

export default function AuthenticatedLayout(): ReactNode {
  useGiftLink();
  useNotificationPresses();

  return <Stack screenOptions={{ headerShown: false }} />;
}
