import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePermission, useServices, useTranslation } from '../../hooks';
import { GiftsButton } from '../gifts/GiftsButton';
import { PendingGiftsLink } from '../gifts/PendingGiftsLink';
import { NotificationPermissionRow } from '../notifications/NotificationPermissionRow';
import {
  CardSkeleton,
  Column,
  EmptyState,
  LargeTitleHeader,
  ListScreen,
  SegmentedControl,
} from '../ui';
import { TicketGroupPass } from './TicketGroupPass';
import { TICKET_PERIODS, useTicketGroups } from './useTicketGroups';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const period = useLocalSearchParams().period === 'past' ? 'past' : 'upcoming';
  const { query, groups } = useTicketGroups()[period];
  const permission = usePermission(useServices().notifier);
  const canOfferReminders =
    period === 'upcoming' && Boolean(groups?.length) && permission.status === 'undetermined';
  const periodOptions = TICKET_PERIODS.map((value) => ({
    value,
    label: t(`tickets.periods.${value}`),
  }));

  return (
    <ListScreen
      header={<LargeTitleHeader title={t('tickets.title')} actions={<GiftsButton />} />}
      listHeader={
        <Column gap="cardGap">
          <SegmentedControl
            options={periodOptions}
            value={period}
            onChange={(value) => router.setParams({ period: value })}
          />
          <PendingGiftsLink />
          {canOfferReminders && <NotificationPermissionRow permission={permission} />}
        </Column>
      }
      query={query}
      items={groups}
      renderItem={(group) => <TicketGroupPass group={group} />}
      skeleton={<CardSkeleton count={2} />}
      emptyState={
        <EmptyState
          illustration="tickets"
          title={t(`tickets.empty.${period}.title`)}
          message={t(`tickets.empty.${period}.message`)}
          action={{ label: t('tickets.findVenue'), onPress: () => router.navigate('/explore') }}
        />
      }
    />
  );
}
