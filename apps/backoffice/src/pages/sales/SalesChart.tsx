import {
  formatInBogota,
  getBusinessDateInterval,
  type NightlySales,
  STATEMENT_LABELS,
} from '@cocuyo/core';
import { BarChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { useTranslator } from '../../locales/useTranslator';

export default function SalesChart({ nights }: { nights: NightlySales[] }): ReactNode {
  const { language, formatCop } = useTranslator();
  const labels = STATEMENT_LABELS[language];
  const axisFormat = new Intl.NumberFormat(language, {
    notation: 'compact',
    maximumSignificantDigits: 3,
  });
  const data = nights.map((night) => ({
    ...night,
    label: formatInBogota(getBusinessDateInterval(night.businessDate).start, 'EEE d MMM', language),
  }));

  return (
    <BarChart
      h="100%"
      type="stacked"
      data={data}
      dataKey="label"
      series={[
        { name: 'ticketsCop', label: labels.ticketsCop, color: 'var(--cocuyo-chart-first)' },
        { name: 'paymentsCop', label: labels.paymentsCop, color: 'var(--cocuyo-chart-second)' },
        { name: 'vouchersCop', label: labels.vouchersCop, color: 'var(--cocuyo-chart-third)' },
      ]}
      valueFormatter={formatCop}
      maxBarWidth={48}
      tickLine="none"
      gridColor="var(--mantine-color-default-border)"
      xAxisProps={{ minTickGap: 24 }}
      yAxisProps={{ tickFormatter: (amountCop: number) => axisFormat.format(amountCop) }}
      withLegend
    />
  );
}
