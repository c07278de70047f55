import { type Statement, STATEMENT_LABELS } from '@cocuyo/core';
import { STATEMENT_COLUMNS } from '@cocuyo/core/schemas';
import { Group } from '@mantine/core';
import { IconBuildingBank, IconDownload } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { apiClient } from '../../api/apiClient';
import { useApiQuery } from '../../api/queries';
import { type Column, DataTable } from '../../components/DataTable';
import { EmptyPanel } from '../../components/EmptyPanel';
import { getPresetPeriod, PeriodPicker } from '../../components/PeriodPicker';
import { QueryResult } from '../../components/QueryResult';
import { RequestButton } from '../../components/RequestButton';
import { Section } from '../../components/Section';
import { StatGrid } from '../../components/StatGrid';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

const INITIAL_PRESET = 'thisMonth';

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function StatementDetails({ statement }: { statement: Statement }): ReactNode {
  const { t, language, formatCop, formatNight } = useTranslator();
  const labels = STATEMENT_LABELS[language];
  const { openingOwedCop, closingOwedCop, lines, totals } = statement;
  const amountColumns = STATEMENT_COLUMNS.map((column): Column<(typeof lines)[number]> => ({
    header: labels[column],
    kind: 'number',
    renderCell: (line) => (line[column] === 0 ? '–' : formatCop(line[column])),
    footer: formatCop(totals[column]),
  }));

  return (
    <>
      <StatGrid
        stats={[
          { label: labels.openingOwedCop, value: formatCop(openingOwedCop) },
          { label: t('settlement.change'), value: formatCop(closingOwedCop - openingOwedCop) },
          { label: labels.closingOwedCop, value: formatCop(closingOwedCop) },
        ]}
      />
      {lines.length === 0 ? (
        <EmptyPanel
          icon={IconBuildingBank}
          title={t('settlement.emptyTitle')}
          description={t('settlement.empty')}
        />
      ) : (
        <DataTable
          rows={lines}
          getRowKey={(line) => line.businessDate}
          columns={[
            {
              header: labels.businessDate,
              kind: 'date',
              renderCell: (line) => formatNight(line.businessDate),
              footer: labels.total,
            },
            ...amountColumns,
            {
              header: labels.owedCop,
              kind: 'number',
              renderCell: (line) => formatCop(line.owedCop),
              footer: formatCop(closingOwedCop),
            },
          ]}
        />
      )}
    </>
  );
}

export function StatementSection(): ReactNode {
  const { t, language } = useTranslator();
  const venue = useVenue();
  const [period, setPeriod] = useState(() => getPresetPeriod(INITIAL_PRESET));
  const statement = useApiQuery<Statement>(`/manage/venues/${venue.id}/statement`, period);

  async function downloadCsv(): Promise<void> {
    // Read as a Blob, because decoding it as text would drop the byte order mark.
    const { data } = await apiClient.get<Blob>(`/manage/venues/${venue.id}/statement.csv`, {
      params: { ...period, language },
      responseType: 'blob',
    });
    saveFile(data, `Cocuyo ${venue.name} ${period.from} ${period.to}.csv`);
  }

  return (
    <Section title={t('settlement.statement')} description={t('settlement.statementDescription')}>
      <Group justify="space-between" align="flex-end">
        <PeriodPicker initialPreset={INITIAL_PRESET} onChange={setPeriod} />
        <RequestButton
          variant="default"
          leftSection={<IconDownload size={18} />}
          sendRequest={downloadCsv}
        >
          {t('settlement.download')}
        </RequestButton>
      </Group>
      <QueryResult query={statement}>{(data) => <StatementDetails statement={data} />}</QueryResult>
    </Section>
  );
}
