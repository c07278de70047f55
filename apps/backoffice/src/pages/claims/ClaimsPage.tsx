import { type ClaimStatus, COIN_VALUE_COP } from '@cocuyo/core';
import { CLAIM_STATUSES } from '@cocuyo/core/schemas';
import { SegmentedControl } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Page } from '../../components/Page';
import { TitledCell } from '../../components/TitledCell';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { ClaimsTable } from './ClaimsTable';

export function ClaimsPage(): ReactNode {
  const { t, formatCop, formatTimestamp } = useTranslator();
  const venue = useVenue();
  const [status, setStatus] = useState<ClaimStatus>('pending');

  return (
    <Page
      title={t('navigation.claims')}
      description={t('claims.description', { coinValue: formatCop(COIN_VALUE_COP) })}
    >
      <SegmentedControl
        w={{ xs: 'fit-content' }}
        styles={{ label: { paddingInline: 'min(1rem, 1.5vw)' } }}
        value={status}
        onChange={setStatus}
        data={CLAIM_STATUSES.map((value) => ({ value, label: t(`claims.${value}.label`) }))}
      />
      <ClaimsTable
        path={`/manage/venues/${venue.id}/receipt-claims`}
        status={status}
        firstColumn={{
          header: t('claims.claimedAt'),
          kind: 'date',
          renderCell: ({ claimedAt }) => formatTimestamp(claimedAt),
        }}
      />
    </Page>
  );
}

export function UnconfirmedClaimsPage(): ReactNode {
  const { t, formatTimestamp } = useTranslator();

  return (
    <Page title={t('navigation.unconfirmedClaims')} description={t('claims.networkDescription')}>
      <ClaimsTable
        path="/admin/receipt-claims"
        status="pending"
        firstColumn={{
          header: t('common.venue'),
          renderCell: ({ venueId, venueName, claimedAt }) => (
            <TitledCell
              to={`/venues/${venueId}/claims`}
              title={venueName}
              caption={t('claims.waitingSince', { time: formatTimestamp(claimedAt) })}
            />
          ),
        }}
      />
    </Page>
  );
}
