import type { InvoiceFileErrorCode, InvoiceFileErrorDetails } from '@cocuyo/core';

/** A failure of one uploaded file. It is reported for that file and the upload continues. */
export class InvoiceFileError extends Error {
  override readonly name = 'InvoiceFileError';
  readonly code: InvoiceFileErrorCode;
  readonly details: InvoiceFileErrorDetails | undefined;

  constructor(code: InvoiceFileErrorCode, message: string, details?: InvoiceFileErrorDetails) {
    // A message can quote the file, whose values have any length.
    super(message.slice(0, 300));
    this.code = code;
    this.details = details;
  }
}
