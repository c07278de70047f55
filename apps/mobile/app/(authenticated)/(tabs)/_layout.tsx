import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { createTabIcon, useTabBarOptions } from '../../../components/navigation/tabBar';
import { useTranslation } from '../../../hooks';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="index"
        options={{ title: t('home.title'), tabBarIcon: createTabIcon('home-variant') }}
      />
      <Tabs.Screen
        name="explore"
        options={{ title: t('explore.title'), tabBarIcon: createTabIcon('compass') }}
      />
      <Tabs.Screen
        name="tickets"
        options={{ title: t('tickets.title'), tabBarIcon: createTabIcon('ticket-confirmation') }}
      />
      <Tabs.Screen
        name="vouchers"
        options={{ title: t('vouchers.title'), tabBarIcon: createTabIcon('gift') }}
      />
      <Tabs.Screen
        name="profile"
        options={{ title: t('profile.title'), tabBarIcon: createTabIcon('account-circle') }}
      />
    </Tabs>
  );
}
