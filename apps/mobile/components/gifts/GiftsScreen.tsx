import type { Gift } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useGetGiftsInfiniteQuery } from '../../store/giftsApi';
import { flattenPages } from '../../store/pagination';
import { AccountAlerts } from '../account/AccountAlerts';
import { Button, CardSkeleton, DetailHeader, EmptyState, ListScreen } from '../ui';
import { GiftCard } from './GiftCard';

export function GiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetGiftsInfiniteQuery(undefined, ALWAYS_REFETCH);

  const isAwaitingUser = (gift: Gift): boolean =>
    gift.status === 'sent' && gift.fromUserId !== user?.id;
  const gifts = flattenPages(query.data);
  const orderedGifts = gifts && [
    ...gifts.filter(isAwaitingUser),
    ...gifts.filter((gift) => !isAwaitingUser(gift)),
  ];

  return (
    <ListScreen
      header={<DetailHeader title={t('gifts.title')} />}
      listHeader={user?.emailVerified ? undefined : <AccountAlerts />}
      footer={
        <Button
          label={t('gifts.enterCode')}
          icon="form-textbox-password"
          variant="secondary"
          onPress={() => router.navigate('/gifts/code')}
        />
      }
      query={query}
      items={orderedGifts}
      renderItem={(gift) => <GiftCard gift={gift} />}
      skeleton={<CardSkeleton />}
      emptyState={
        <EmptyState
          illustration="gift"
          title={t('gifts.emptyTitle')}
          message={t('gifts.emptyMessage')}
        />
      }
    />
  );
}
