import type { ReactNode } from 'react';
import { useAppDispatch, useCurrentUser, useTranslation } from '../../hooks';
import { api } from '../../store/api';
import { useGetUpcomingTicketsQuery } from '../../store/ticketsApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { AccountAlerts } from '../account/AccountAlerts';
import { PendingPurchases } from '../checkout/PendingPurchases';
import { PendingGiftsLink } from '../gifts/PendingGiftsLink';
import { NotificationBell } from '../notifications/NotificationBell';
import { LatestUnverifiedPayment } from '../pay/UnverifiedPayments';
import { StaffEntries } from '../staff/StaffEntries';
import { PendingTopUps } from '../topUp/PendingTopUps';
import { CardSkeleton, LargeTitleHeader, QueryFallback, ScrollScreen } from '../ui';
import { BalancePass } from '../wallet/BalancePass';
import { CoverCredits } from '../wallet/CoverCredits';
import { NextTicket } from './NextTicket';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const firstName = useCurrentUser()?.name.split(' ')[0] ?? '';
  const walletQuery = useGetWalletQuery();
  const ticketsQuery = useGetUpcomingTicketsQuery();

  function handleRefresh(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Gifts', 'Notifications']));
    return Promise.all([walletQuery.refetch(), ticketsQuery.refetch()]);
  }

  return (
    <ScrollScreen
      header={
        <LargeTitleHeader
          title={t('home.greeting', { name: firstName })}
          actions={<NotificationBell />}
        />
      }
      onRefresh={handleRefresh}
    >
      <StaffEntries />
      <PendingGiftsLink />
      <PendingPurchases />
      <PendingTopUps />
      <LatestUnverifiedPayment />
      {walletQuery.data && <BalancePass wallet={walletQuery.data} />}
      <CoverCredits />
      <Shortcuts />
      {ticketsQuery.data && <NextTicket tickets={ticketsQuery.data} />}
      {!(walletQuery.data && ticketsQuery.data) && (
        <QueryFallback
          queries={[walletQuery, ticketsQuery]}
          skeleton={<CardSkeleton count={2} />}
        />
      )}
      <AccountAlerts />
    </ScrollScreen>
  );
}
