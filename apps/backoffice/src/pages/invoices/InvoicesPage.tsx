import { INVOICE_UPLOAD_LIMITS, type InvoiceUploadResponse, MEGABYTE } from '@cocuyo/core';
import { IconFileInvoice } from '@tabler/icons-react';
import type { AxiosRequestConfig } from 'axios';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { useFileUploads } from '../../api/useFileUploads';
import { EmptyPanel } from '../../components/EmptyPanel';
import { Page } from '../../components/Page';
import { UploadButton, UploadProgressBar } from '../../components/uploads';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { type FileResult, UploadResults } from './UploadResults';

export function InvoicesPage(): ReactNode {
  const { t, translateError } = useTranslator();
  const path = `/manage/venues/${useVenue().id}/invoices`;
  const megabytes = INVOICE_UPLOAD_LIMITS.requestBytes / MEGABYTE;

  async function uploadInvoiceFile(file: File, config: AxiosRequestConfig): Promise<FileResult[]> {
    const unsentFile = { status: 'unsent', fileName: file.name } as const;
    if (file.size > INVOICE_UPLOAD_LIMITS.requestBytes) {
      return [{ ...unsentFile, message: t('common.fileTooLarge', { megabytes }) }];
    }
    try {
      return (await apiClient.postForm<InvoiceUploadResponse>(path, { file }, config)).data.results;
    } catch (error) {
      return [{ ...unsentFile, message: translateError(error) }];
    }
  }
  const uploads = useFileUploads(uploadInvoiceFile);

  return (
    <Page
      title={t('navigation.invoices')}
      description={t('invoices.description')}
      actions={<UploadButton label={t('invoices.upload')} accept=".xml,.zip" uploads={uploads} />}
    >
      {uploads.progress && <UploadProgressBar {...uploads.progress} />}
      {uploads.results.length > 0 && <UploadResults results={uploads.results} />}
      {uploads.results.length === 0 && !uploads.progress && (
        <EmptyPanel
          icon={IconFileInvoice}
          title={t('invoices.emptyTitle')}
          description={t('invoices.empty', { megabytes })}
        />
      )}
    </Page>
  );
}
