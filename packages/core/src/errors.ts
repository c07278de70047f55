import { ACCOUNT_ERRORS } from './accounts/errors';
import { BACK_OFFICE_ERRORS } from './backOffice/errors';
import { COMMON_ERRORS } from './common/errors';
import type { ErrorResponse } from './common/schemas';
import { DOOR_ERRORS } from './door/errors';
import { EVENT_ERRORS } from './events/errors';
import { GIFT_ERRORS } from './gifts/errors';
import { PAYMENT_ERRORS } from './payments/errors';
import { PURCHASE_ERRORS } from './purchases/errors';
import { RECEIPT_ERRORS } from './receipts/errors';
import { RESERVATION_ERRORS } from './reservations/errors';
import { RETURN_ERRORS } from './returns/errors';
import { VOUCHER_ERRORS } from './vouchers/errors';
import { WALLET_ERRORS } from './wallet/errors';

/** Every error that the API returns, by code. */
export const API_ERRORS = {
  ...COMMON_ERRORS,
  ...ACCOUNT_ERRORS,
  ...BACK_OFFICE_ERRORS,
  ...DOOR_ERRORS,
  ...EVENT_ERRORS,
  ...GIFT_ERRORS,
  ...PAYMENT_ERRORS,
  ...PURCHASE_ERRORS,
  ...RETURN_ERRORS,
  ...RECEIPT_ERRORS,
  ...RESERVATION_ERRORS,
  ...VOUCHER_ERRORS,
  ...WALLET_ERRORS,
};

export type ErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions {
  /** Replaces the default English text of the code. */
  message?: string;
  details?: ErrorResponse['details'];
}

/** An expected failure that is reported to the client. Throwing it rolls back the transaction. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorResponse['details'];

  constructor(code: ErrorCode, { message, details }: ApiErrorOptions = {}) {
    super(message ?? API_ERRORS[code].message);
    this.code = code;
    this.statusCode = API_ERRORS[code].statusCode;
    this.details = details;
  }

  toResponse(): ErrorResponse {
    return { error: this.message, code: this.code, details: this.details };
  }
}
