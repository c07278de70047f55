import type { ReactNode } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { AccountAlerts } from '../account/AccountAlerts';
import { StaffEntries } from '../staff/StaffEntries';
import { LargeTitleHeader, ScrollScreen, Section } from '../ui';
import { ActivityRows } from './ActivityRows';
import { ExitRows } from './ExitRows';
import { LegalRows } from './LegalRows';
import { PreferenceRows } from './PreferenceRows';
import { SecurityRows } from './SecurityRows';
import { UserSummary } from './UserSummary';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return null;

  return (
    <ScrollScreen header={<LargeTitleHeader title={t('profile.title')} />}>
      <UserSummary user={user} />
      <AccountAlerts />
      <StaffEntries />
      <ActivityRows />
      <Section title={t('profile.settings')}>
        <SecurityRows user={user} />
        <PreferenceRows />
        <LegalRows />
        <ExitRows />
      </Section>
    </ScrollScreen>
  );
}
