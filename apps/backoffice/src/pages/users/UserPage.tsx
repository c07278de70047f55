import type { UserDetails } from '@cocuyo/core';
import { Card, SimpleGrid } from '@mantine/core';
import { IconId } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useApiQuery } from '../../api/queries';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { StatGrid } from '../../components/StatGrid';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';
import { CorrectIdForm } from './CorrectIdForm';
import { LedgerSection } from './LedgerSection';

function UserOverview({ user }: { user: UserDetails }): ReactNode {
  const { t, formatCop, formatInteger, formatTimestamp } = useTranslator();

  return (
    <Page
      title={user.isErased ? t('common.erasedAccount') : user.name || user.email}
      parentLabel={t('navigation.users')}
      description={`${t(`roles.${user.role}`)} · ${t('users.joined', { time: formatTimestamp(user.createdAt) })}`}
      actions={
        !user.isErased && (
          <DialogButton label={t('users.correctId')} icon={IconId}>
            {(closeDialog) => <CorrectIdForm user={user} onClose={closeDialog} />}
          </DialogButton>
        )
      }
    >
      {!user.isErased && (
        <Card>
          <SimpleGrid cols={{ base: 1, md: 3 }} spacing={58} verticalSpacing="sm">
            <TitledCell
              title={user.email}
              caption={t(user.emailVerified ? 'users.verifiedEmail' : 'users.unverifiedEmail')}
            />
            <TitledCell
              title={user.idNumber ? `${user.idType} ${user.idNumber}` : '–'}
              caption={t('users.id')}
            />
            <TitledCell title={user.phone ?? '–'} caption={t('users.phone')} />
          </SimpleGrid>
        </Card>
      )}
      <StatGrid
        stats={[
          { label: t('ledger.accounts.balance'), value: formatCop(user.wallet.balanceCop) },
          { label: t('users.vouchers'), value: formatCop(user.vouchersCop) },
          {
            label: t('ledger.accounts.coins'),
            value: formatInteger(user.wallet.coins),
            caption: t('users.pendingCoins', { amount: formatInteger(user.wallet.pendingCoins) }),
          },
        ]}
      />
      <LedgerSection userId={user.id} />
    </Page>
  );
}

export function UserPage(): ReactNode {
  const { userId } = useParams();
  const query = useApiQuery<UserDetails>(`/admin/users/${userId}`);
  return <QueryResult query={query}>{(user) => <UserOverview user={user} />}</QueryResult>;
}
