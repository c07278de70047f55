import type { VenueBalance } from '@cocuyo/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useApiQuery, useIsAdmin } from '../../api/queries';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { StatGrid } from '../../components/StatGrid';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { PayoutForm } from './PayoutForm';
import { PayoutsSection } from './PayoutsSection';
import { StatementSection } from './StatementSection';

export function SettlementPage(): ReactNode {
  const { t, formatCop, formatPercentage } = useTranslator();
  const venue = useVenue();
  const isAdmin = useIsAdmin();
  const balanceQuery = useApiQuery<VenueBalance>(`/manage/venues/${venue.id}/balance`);
  const balance = balanceQuery.data;

  return (
    <Page
      title={t('navigation.settlement')}
      description={t('settlement.description')}
      actions={
        isAdmin &&
        balance && (
          <DialogButton label={t('payouts.record')} icon={IconPlus} variant="primary">
            {(closeDialog) => <PayoutForm owedCop={balance.owedCop} onClose={closeDialog} />}
          </DialogButton>
        )
      }
    >
      <QueryResult query={balanceQuery}>
        {({ owedCop, upcomingTicketsCop }) => (
          <StatGrid
            stats={[
              {
                label: t('settlement.owed'),
                value: formatCop(owedCop),
                caption: t('settlement.owedCaption'),
              },
              {
                label: t('settlement.upcoming'),
                value: formatCop(upcomingTicketsCop),
                caption: t('settlement.upcomingCaption'),
              },
              {
                label: t('contract.commission'),
                value: formatPercentage(venue.commissionBasisPoints),
                caption: t('settlement.commissionCaption'),
              },
            ]}
          />
        )}
      </QueryResult>
      <StatementSection />
      <PayoutsSection />
    </Page>
  );
}
