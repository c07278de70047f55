import { Progress, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslator } from '../../locales/useTranslator';

export function SoldMeter({ sold, capacity }: { sold: number; capacity: number }): ReactNode {
  const { t, formatInteger } = useTranslator();

  return (
    <Stack gap={4} miw={80} maw={130}>
      {t('common.fraction', { part: formatInteger(sold), total: formatInteger(capacity) })}
      <Progress
        size="sm"
        value={capacity > 0 ? (sold / capacity) * 100 : 0}
        aria-label={t('events.sold')}
      />
    </Stack>
  );
}
