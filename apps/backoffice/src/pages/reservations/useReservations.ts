import type { ManagedReservation, ManagedReservationListQuery } from '@cocuyo/core';
import { LIVE_QUERY_OPTIONS, type PagedQuery, usePagedQuery } from '../../api/queries';

type ReservationFilter = Pick<ManagedReservationListQuery, 'venueId' | 'businessDate' | 'status'>;

export function useReservations(filter: ReservationFilter): PagedQuery<ManagedReservation> {
  return usePagedQuery('/manage/reservations', filter, LIVE_QUERY_OPTIONS);
}
