import { getOpenStatus, MINUTE_MS, type OpeningHours } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import { Text } from '../ui';
import { formatOpenStatus } from './venueFormatting';

export function OpenStatusText({ hours }: { hours: OpeningHours[] }): ReactNode {
  const translator = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const status = getOpenStatus(hours, now);
  const isOpen = status.state === 'open' || status.state === 'always_open';
  return (
    <Text variant="label" color={isOpen ? 'success' : 'secondaryText'}>
      {formatOpenStatus(status, now, translator)}
    </Text>
  );
}
