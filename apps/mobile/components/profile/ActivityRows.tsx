import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { TranslationKey } from '../../locales';
import { Group, type IconName, ListRow } from '../ui';

/** One row for each list of the user's records: reservations, receipts, gifts and so on. */
const ACTIVITY_LINKS: { icon: IconName; titleKey: TranslationKey; href: string }[] = [
  { icon: 'calendar-check-outline', titleKey: 'reservations.title', href: '/reservations' },
  { icon: 'receipt-text-outline', titleKey: 'receipts.title', href: '/receipts' },
  { icon: 'gift-outline', titleKey: 'gifts.title', href: '/gifts' },
  { icon: 'bell-outline', titleKey: 'notifications.title', href: '/notifications' },
];

export function ActivityRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group>
      {ACTIVITY_LINKS.map(({ icon, titleKey, href }) => (
        <ListRow key={href} icon={icon} title={t(titleKey)} onPress={() => router.navigate(href)} />
      ))}
    </Group>
  );
}
