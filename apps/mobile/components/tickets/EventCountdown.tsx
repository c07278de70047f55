import type { Instant } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Badge, Countdown } from '../ui';

export function EventCountdown({ startsAt }: { startsAt: Instant }): ReactNode {
  const { t } = useTranslation();
  return (
    <Countdown target={startsAt}>
      {(time) => (
        <Badge
          tone="onMedia"
          icon={time ? 'timer-sand' : 'fire'}
          label={time ? t('tickets.startsIn', { time }) : t('tickets.inProgress')}
        />
      )}
    </Countdown>
  );
}
