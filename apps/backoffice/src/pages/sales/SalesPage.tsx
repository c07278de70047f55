import { type NightlySales, type Page as ItemPage, STATEMENT_LABELS } from '@cocuyo/core';
import { Card, Skeleton } from '@mantine/core';
import { IconChartBar } from '@tabler/icons-react';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { type Column, DataTable } from '../../components/DataTable';
import { EmptyPanel } from '../../components/EmptyPanel';
import { Page } from '../../components/Page';
import { getPresetPeriod, PeriodPicker } from '../../components/PeriodPicker';
import { QueryResult } from '../../components/QueryResult';
import { StatGrid } from '../../components/StatGrid';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

// The chart library is loaded only by this page.
const SalesChart = lazy(() => import('./SalesChart'));

const INITIAL_PRESET = 'lastFourWeeks';
const SALES_FIELDS = ['ticketsCop', 'paymentsCop', 'vouchersCop'] as const;

function sumSales(
  nights: NightlySales[],
  fields: readonly (typeof SALES_FIELDS)[number][] = SALES_FIELDS,
): number {
  const amounts = nights.flatMap((night) => fields.map((field) => night[field]));
  return amounts.reduce((total, amountCop) => total + amountCop, 0);
}

function SalesReport({ nights }: { nights: NightlySales[] }): ReactNode {
  const { t, language, formatCop, formatInteger, formatNight } = useTranslator();
  const labels = STATEMENT_LABELS[language];
  const activeNights = nights.filter(
    (night) => night.ticketCount > 0 || SALES_FIELDS.some((field) => night[field] !== 0),
  );

  if (activeNights.length === 0) {
    return (
      <EmptyPanel
        icon={IconChartBar}
        title={t('sales.emptyTitle')}
        description={t('sales.empty')}
      />
    );
  }
  return (
    <>
      <StatGrid
        stats={[
          { label: labels.total, value: formatCop(sumSales(nights)) },
          ...SALES_FIELDS.map((field) => ({
            label: labels[field],
            value: formatCop(sumSales(nights, [field])),
          })),
        ]}
      />
      <Card h={360}>
        <Suspense fallback={<Skeleton height="100%" />}>
          <SalesChart nights={nights} />
        </Suspense>
      </Card>
      <DataTable
        rows={activeNights.toReversed()}
        getRowKey={(night) => night.businessDate}
        columns={[
          {
            header: labels.businessDate,
            kind: 'date',
            renderCell: (night) => formatNight(night.businessDate),
          },
          {
            header: t('sales.ticketCount'),
            kind: 'number',
            renderCell: (night) => formatInteger(night.ticketCount),
          },
          ...SALES_FIELDS.map((field): Column<NightlySales> => ({
            header: labels[field],
            kind: 'number',
            renderCell: (night) => formatCop(night[field]),
          })),
          {
            header: labels.total,
            kind: 'number',
            renderCell: (night) => <b>{formatCop(sumSales([night]))}</b>,
          },
        ]}
      />
    </>
  );
}

export function SalesPage(): ReactNode {
  const { t } = useTranslator();
  const venue = useVenue();
  const [period, setPeriod] = useState(() => getPresetPeriod(INITIAL_PRESET));
  const sales = useApiQuery<ItemPage<NightlySales>>(`/manage/venues/${venue.id}/sales`, period);

  return (
    <Page title={t('navigation.sales')} description={t('sales.description')}>
      <PeriodPicker initialPreset={INITIAL_PRESET} onChange={setPeriod} />
      <QueryResult query={sales}>{({ items }) => <SalesReport nights={items} />}</QueryResult>
    </Page>
  );
}
