import { setImmediate } from 'node:timers/promises';
import type { InvoiceUploadResult } from '@cocuyo/core';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { assertVenueIsActive } from '../receipts/assertVenueIsActive';
import type { VenueRow } from '../venues/tables';
import { getVenueRow } from '../venues/venueQueries';
import { extractInvoiceFiles, type UploadedFile } from './parsing/extractInvoiceFiles';
import { InvoiceFileError } from './parsing/InvoiceFileError';
import { parseInvoiceXml } from './parsing/parseInvoiceXml';
import { storeInvoice } from './storeInvoice';

export interface InvoiceUpload {
  venueId: string;
  /** The id of a user or of a venue API key. */
  uploaderId: string;
  files: UploadedFile[];
}

function toFailedResult(fileName: string, error: InvoiceFileError): InvoiceUploadResult {
  return {
    fileName,
    status: 'failed',
    code: error.code,
    error: error.message,
    details: error.details,
  };
}

async function importXmlFile(
  { database, clock }: Dependencies,
  { fileName, content }: UploadedFile,
  venue: VenueRow,
  uploaderId: string,
): Promise<InvoiceUploadResult> {
  try {
    const invoice = parseInvoiceXml(content);
    if (invoice.issuerTaxId !== venue.taxId) {
      const message = `The issuer's NIT must be ${venue.taxId}, received ${invoice.issuerTaxId}`;
      throw new InvoiceFileError('issuer_mismatch', message, { issuerTaxId: invoice.issuerTaxId });
    }
    const upload = { venueId: venue.id, uploaderId, uploadedAt: clock.getNow() };
    const status = await runTransaction(database, (transaction) =>
      storeInvoice(transaction, invoice, upload),
    );
    return { ...invoice, fileName, status };
  } catch (error) {
    if (error instanceof InvoiceFileError) {
      return toFailedResult(fileName, error);
    }
    throw error;
  }
}

/** Imports each XML file in its own transaction, and returns one result for each. */
export async function uploadInvoices(
  dependencies: Dependencies,
  { venueId, uploaderId, files }: InvoiceUpload,
): Promise<InvoiceUploadResult[]> {
  const venue = await getVenueRow(dependencies.database, venueId);
  assertVenueIsActive(venue);

  const results: InvoiceUploadResult[] = [];
  for (const file of await extractInvoiceFiles(files)) {
    // Parsing is synchronous, so other requests are served between files.
    await setImmediate();
    results.push(
      'error' in file
        ? toFailedResult(file.fileName, file.error)
        : await importXmlFile(dependencies, file, venue, uploaderId),
    );
  }
  return results;
}

/** An upload by a manager or the admin, which is recorded in the audit log if it changes data. */
export async function uploadInvoicesAsUser(
  dependencies: Dependencies,
  upload: InvoiceUpload,
): Promise<InvoiceUploadResult[]> {
  const results = await uploadInvoices(dependencies, upload);
  const storedResults = results.filter(
    ({ status }) => status === 'created' || status === 'updated',
  );
  if (storedResults.length > 0) {
    await runTransaction(dependencies.database, (transaction) =>
      recordAuditEntry(transaction, {
        actorId: upload.uploaderId,
        action: 'invoices_uploaded',
        venueId: upload.venueId,
        targetId: upload.venueId,
        details: { documentCount: storedResults.length },
        createdAt: dependencies.clock.getNow(),
      }),
    );
  }
  return results;
}
