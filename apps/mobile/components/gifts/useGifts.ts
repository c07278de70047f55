import type { Gift } from '@cocuyo/core';
import { useCurrentUser } from '../../hooks';
import { PREFER_CACHE } from '../../store/api';
import { useGetGiftsInfiniteQuery } from '../../store/giftsApi';
import { flattenPages } from '../../store/pagination';

/** Returns the gifts that are already loaded, so that opening a pass sends no request. */
export function useGifts(): { sent: Gift[]; received: Gift[] } {
  const userId = useCurrentUser()?.id;
  const { data } = useGetGiftsInfiniteQuery(undefined, PREFER_CACHE);
  const gifts = flattenPages(data) ?? [];
  return {
    sent: gifts.filter(({ fromUserId }) => fromUserId === userId),
    received: gifts.filter(({ fromUserId }) => fromUserId !== userId),
  };
}
