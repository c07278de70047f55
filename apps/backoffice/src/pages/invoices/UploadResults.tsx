import type { InvoiceFileErrorDetails, InvoiceUploadResult } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { DataTable } from '../../components/DataTable';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

/** `unsent` is a file for which the server returned no result. */
export type FileResult =
  InvoiceUploadResult | { status: 'unsent'; fileName: string; message: string };

const STATUS_TONES = {
  created: 'positive',
  updated: 'positive',
  unchanged: 'neutral',
  failed: 'negative',
  unsent: 'negative',
} as const;

function isFailure({ status }: FileResult): boolean {
  return status === 'failed' || status === 'unsent';
}

function ResultDetails({ result }: { result: FileResult }): ReactNode {
  const { t, formatCop } = useTranslator();

  if (result.status === 'unsent') {
    return <TitledCell title={result.message} />;
  }
  if (result.status === 'failed') {
    const { code, details = {} } = result;
    const [name] = Object.keys(details) as (keyof InvoiceFileErrorDetails)[];
    const caption = name && t(`invoices.errorDetails.${name}`, { value: String(details[name]) });
    return <TitledCell title={t(`invoices.errors.${code}`)} caption={caption} />;
  }

  const documentName = `${t(`invoices.documentTypes.${result.documentType}`)} ${result.invoiceNumber}`;
  if (result.currency !== 'COP') {
    return (
      <TitledCell title={documentName} caption={t('claims.reasons.foreign_currency_invoice')} />
    );
  }
  return (
    <TitledCell
      title={`${documentName} · ${formatCop(result.totalCop)}`}
      caption={t(
        result.isTestEnvironment
          ? 'claims.reasons.test_invoice'
          : `invoices.taxStatuses.${result.taxStatus}`,
      )}
    />
  );
}

export function UploadResults({ results }: { results: FileResult[] }): ReactNode {
  const { t } = useTranslator();
  const failures = results.filter(isFailure);
  const successes = results.filter((result) => !isFailure(result));

  return (
    <Section
      title={t('invoices.results')}
      description={t('invoices.summary', {
        successCount: successes.length,
        failureCount: failures.length,
      })}
    >
      <DataTable
        rows={[...failures, ...successes]}
        getRowKey={(result) => results.indexOf(result)}
        columns={[
          { header: t('invoices.file'), renderCell: (result) => result.fileName },
          {
            header: t('common.status'),
            renderCell: ({ status }) => (
              <StatusBadge tone={STATUS_TONES[status]} label={t(`invoices.statuses.${status}`)} />
            ),
          },
          {
            header: t('common.details'),
            renderCell: (result) => <ResultDetails result={result} />,
          },
        ]}
      />
    </Section>
  );
}
