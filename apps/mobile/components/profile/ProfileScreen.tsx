import type { ReactNode } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { StaffEntries } from '../staff/StaffEntries';
import { Group, LargeTitleHeader, ScrollScreen } from '../ui';
import { SignOutRow } from './SignOutRow';
import { UserSummary } from './UserSummary';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScrollScreen header={<LargeTitleHeader title={t('profile.title')} />}>
      {user && <UserSummary user={user} />}
      <StaffEntries />
      <Group>
        <SignOutRow />
      </Group>
    </ScrollScreen>
  );
}
