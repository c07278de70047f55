import type { InvoiceFileErrorCode } from '@cocuyo/core';

/** A failure of one uploaded file. It is reported for that file and the upload continues. */
export class InvoiceFileError extends Error {
  override readonly name = 'InvoiceFileError';
  readonly code: InvoiceFileErrorCode;

  constructor(code: InvoiceFileErrorCode, message: string) {
    // A message can quote the file, whose values have any length.
    super(message.slice(0, 300));
    this.code = code;
  }
}
