import { MINUTE_MS } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useCurrentUser, useServerTime, useTranslation } from '../../hooks';
import { api } from '../../store/api';
import { useGetUpcomingTicketsQuery } from '../../store/ticketsApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { AccountAlerts } from '../account/AccountAlerts';
import { PendingPurchases } from '../checkout/PendingPurchases';
import { PendingGiftsLink } from '../gifts/PendingGiftsLink';
import { NotificationBell } from '../notifications/NotificationBell';
import { LatestUnverifiedPayment } from '../pay/UnverifiedPayments';
import { StaffEntries } from '../staff/StaffEntries';
import { findAdmissibleGroup, groupUpcomingTickets } from '../tickets/ticketGroups';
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
  const now = useServerTime(MINUTE_MS);
  const groups = ticketsQuery.data && groupUpcomingTickets(ticketsQuery.data, now);
  // A guest in the door's queue reaches this pass without scrolling.
  const admissibleGroup = groups && findAdmissibleGroup(groups, now);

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
      {admissibleGroup && <NextTicket group={admissibleGroup} />}
      <StaffEntries />
      <PendingGiftsLink />
      <PendingPurchases />
      <PendingTopUps />
      <LatestUnverifiedPayment />
      {walletQuery.data && <BalancePass wallet={walletQuery.data} />}
      <CoverCredits />
      <Shortcuts />
      {groups && !admissibleGroup && <NextTicket group={groups[0]} />}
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
