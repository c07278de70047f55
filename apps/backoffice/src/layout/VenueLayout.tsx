import type { ManagedVenue } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { Outlet, useOutletContext, useParams } from 'react-router';
import { useApiQuery } from '../api/queries';
import { ErrorAlert } from '../components/ErrorAlert';
import { QueryResult } from '../components/QueryResult';
import { useTranslator } from '../locales/useTranslator';

/** Returns the venue of a page under /venues/:venueId. */
export function useVenue(): ManagedVenue {
  return useOutletContext();
}

export function VenueLayout(): ReactNode {
  const { t } = useTranslator();
  const { venueId } = useParams();
  const query = useApiQuery<ManagedVenue>(`/manage/venues/${venueId}`);
  const venue = query.data;

  // A failed refresh is reported once, by the page, so this query shows only its first load.
  if (!venue) {
    return <QueryResult query={query}>{() => null}</QueryResult>;
  }
  return (
    <>
      {venue.status === 'suspended' && <ErrorAlert>{t('contract.suspendedNotice')}</ErrorAlert>}
      <Outlet key={venue.id} context={venue} />
    </>
  );
}
