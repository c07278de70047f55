import type { ClaimReceiptRequest, InvoiceDetails, ReceiptDetail } from '@cocuyo/core';
import { useState } from 'react';
import { useIdempotentMutation } from '../../hooks';
import { isApiError } from '../../services/api/requestError';
import { useClaimReceiptMutation } from '../../store/receiptsApi';

export type DetailField = keyof InvoiceDetails;

export interface ReceiptClaimState {
  /** The last request that was sent. */
  request: ClaimReceiptRequest | undefined;
  receipt: ReceiptDetail | undefined;
  /** What the API asked the guest to type from the printed receipt. */
  missingFields: DetailField[];
  /** Why the last request failed, until it is dismissed. */
  error: unknown;
  isSubmitting: boolean;
  /** Resolves to `undefined` on failure. */
  submitClaim: (request: ClaimReceiptRequest) => Promise<ReceiptDetail | undefined>;
  dismissError: () => void;
  resetClaim: () => void;
}

function readMissingFields(error: unknown): DetailField[] | undefined {
  return isApiError(error)
    ? (error.details?.missingFields as DetailField[] | undefined)
    : undefined;
}

export function useReceiptClaim(): ReceiptClaimState {
  const [claimReceipt] = useClaimReceiptMutation();
  const mutation = useIdempotentMutation('receiptClaim', claimReceipt);
  const [request, setRequest] = useState<ClaimReceiptRequest>();
  const [receipt, setReceipt] = useState<ReceiptDetail>();
  const [missingFields, setMissingFields] = useState<DetailField[]>([]);
  // `mutation.resetState` would also discard the idempotency key that a rescan must reuse.
  const [dismissedError, setDismissedError] = useState<unknown>();

  // The fields outlive the error that listed them, which the next submission clears.
  const requestedFields = readMissingFields(mutation.error);
  if (requestedFields && requestedFields !== missingFields) setMissingFields(requestedFields);

  return {
    request,
    receipt,
    missingFields,
    error: requestedFields || mutation.error === dismissedError ? undefined : mutation.error,
    isSubmitting: mutation.isSubmitting,
    async submitClaim(nextRequest) {
      setRequest(nextRequest);
      const response = await mutation.submitRequest(nextRequest);
      if (response) setReceipt(response.receipt);
      return response?.receipt;
    },
    dismissError: () => setDismissedError(mutation.error),
    resetClaim() {
      setReceipt(undefined);
      setMissingFields([]);
    },
  };
}
