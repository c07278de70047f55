export const CLAIM_WINDOW_HOURS = 72;

/** A QR code holds at most 4,296 alphanumeric characters. */
export const MAX_INVOICE_QR_LENGTH = 4_296;

/** The highest total of a claim that no uploaded invoice supports. */
export const MAX_CLAIM_TOTAL_COP = 100_000_000;

export const MAX_INVOICE_NUMBER_LENGTH = 40;

export const MEGABYTE = 1024 * 1024;

/** The limits of one invoice upload request. */
export const INVOICE_UPLOAD_LIMITS = {
  fileCount: 100,
  requestBytes: 20 * MEGABYTE,
  xmlBytes: MEGABYTE,
  /** Summed over all ZIP archives of the request, like `decompressedBytes`. */
  zipEntryCount: 1_000,
  decompressedBytes: 40 * MEGABYTE,
  /** Issuers deliver one ZIP for each invoice, and a manager may archive those in another ZIP. */
  zipDepth: 2,
};
