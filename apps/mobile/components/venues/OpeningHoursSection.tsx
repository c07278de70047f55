import {
  DAY_MS,
  formatInBogota,
  type Language,
  type OpeningHours,
  parseBogotaDateTime,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { capitalizeText } from '../../locales';
import { Panel, Section, SummaryRow } from '../ui';
import { formatShifts } from './venueFormatting';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const REFERENCE_SUNDAY_MS = parseBogotaDateTime('2023-01-01', '12:00').getTime();

function formatWeekday(day: number, language: Language): string {
  return capitalizeText(
    formatInBogota(new Date(REFERENCE_SUNDAY_MS + day * DAY_MS), 'EEEE', language),
  );
}

export function OpeningHoursSection({ hours }: { hours: OpeningHours[] }): ReactNode {
  const { t, language } = useTranslation();
  if (hours.length === 0) return null;

  return (
    <Section title={t('venues.hours')}>
      <Panel>
        {DAYS_FROM_MONDAY.map((day) => (
          <SummaryRow
            key={day}
            label={formatWeekday(day, language)}
            value={formatShifts(hours, day).join('\n') || t('venues.closed')}
          />
        ))}
      </Panel>
    </Section>
  );
}
