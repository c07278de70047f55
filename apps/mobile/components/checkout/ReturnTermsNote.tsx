import { findReturnError, MINUTE_MS, type TicketType, type VenueEvent } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import { Text } from '../ui';

interface ReturnTermsNoteProps {
  event: VenueEvent;
  ticketType: TicketType;
}

/** Says whether a ticket bought now could be returned. Its deadline may already have passed. */
export function ReturnTermsNote({ event, ticketType }: ReturnTermsNoteProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const returnError = findReturnError({ ...ticketType, status: 'active', event }, now);
  return (
    <Text variant="secondary" color="secondaryText" align="center">
      {returnError
        ? t('checkout.notReturnable')
        : t('checkout.returnable', { hours: ticketType.returnDeadlineHours })}
    </Text>
  );
}
