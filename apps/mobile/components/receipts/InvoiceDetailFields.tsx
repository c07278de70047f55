import {
  CLAIM_WINDOW_HOURS,
  DAY_MS,
  formatBogotaDay,
  formatInBogota,
  HOUR_MS,
  type Language,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useCurrentUser, useServerTime, useTranslation } from '../../hooks';
import { capitalizeText } from '../../locales';
import { AmountField, Group, type Option, SelectField, Text, TextField } from '../ui';
import type { DetailField } from './useReceiptClaim';
import { VenueField } from './VenueField';

/** Returns today and each earlier date whose end is still inside the claim window. */
function listClaimableDates(now: Date, language: Language): Option<string>[] {
  const dateCount = 1 + (CLAIM_WINDOW_HOURS * HOUR_MS) / DAY_MS;
  return Array.from({ length: dateCount }, (_, daysAgo) => {
    const instant = new Date(now.getTime() - daysAgo * DAY_MS);
    return {
      value: formatInBogota(instant, 'yyyy-MM-dd'),
      label: capitalizeText(formatBogotaDay(instant, language)),
    };
  });
}

export function InvoiceDetailFields({ fields }: { fields: DetailField[] }): ReactNode {
  const { t, language } = useTranslation();
  const now = useServerTime(HOUR_MS);
  const hasNumericId = useCurrentUser()?.idType === 'CC';
  const needsDate = fields.includes('issueDate');
  const needsBuyer = fields.includes('buyerId');

  return (
    <>
      <Text color="secondaryText">{t('receipts.detailsIntro')}</Text>
      {fields.includes('venueId') && <VenueField />}
      {(needsDate || needsBuyer) && (
        <Group>
          {needsDate && (
            <SelectField
              name="issueDate"
              label={t('receipts.issueDate')}
              icon="calendar-outline"
              options={listClaimableDates(now, language)}
            />
          )}
          {needsBuyer && (
            <TextField
              name="buyerId"
              label={t('receipts.buyerId')}
              icon="card-account-details-outline"
              inputMode={hasNumericId ? 'numeric' : 'text'}
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType={fields.includes('totalCop') ? 'next' : 'done'}
            />
          )}
        </Group>
      )}
      {fields.includes('totalCop') && <AmountField label={t('receipts.printedTotal')} />}
    </>
  );
}
