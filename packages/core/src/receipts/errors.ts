import type { ErrorDefinitions } from '../common/errors';
import { formatCop } from '../common/money';
import { MAX_CLAIM_TOTAL_COP } from './limits';

export const RECEIPT_ERRORS = {
  missing_cufe: {
    statusCode: 422,
    message: 'This is not an e-invoice code. Scan the QR printed next to the CUFE.',
  },
  invalid_cufe: {
    statusCode: 422,
    message: 'A CUFE has 96 characters, 0 to 9 and a to f. Check it against the receipt.',
  },
  conflicting_cufe: {
    statusCode: 422,
    message: 'This code has two different CUFEs. Type the one printed on the receipt.',
  },
  unsupported_document_type: {
    statusCode: 422,
    message: 'This document is not a sales invoice. Ask the venue for your e-invoice.',
  },
  credit_note: {
    statusCode: 422,
    message: 'A credit note earns no coins. Scan the invoice instead.',
  },
  test_invoice: {
    statusCode: 422,
    message: "This invoice is from DIAN's test environment. Ask the venue for a real one.",
  },
  foreign_currency_invoice: {
    statusCode: 422,
    message: 'Only invoices in Colombian pesos earn coins. Ask the venue for one in pesos.',
  },
  already_claimed: { statusCode: 409, message: 'Already claimed' },
  claim_window_closed: { statusCode: 422, message: 'Claim window closed' },
  future_invoice: {
    statusCode: 422,
    message: 'This invoice is dated in the future. Ask the venue to check its date.',
  },
  issuer_not_in_network: {
    statusCode: 422,
    message: 'This invoice is not from a network venue. Find network venues in Explore.',
  },
  anonymous_buyer: {
    statusCode: 422,
    message: 'This invoice is made out to "Consumidor final". Give your ID number when you pay.',
  },
  buyer_mismatch: {
    statusCode: 422,
    message: 'The buyer ID on this invoice is not yours. Check the ID number in your profile.',
  },
  invoice_details_required: {
    statusCode: 422,
    message: 'Enter the missing details as they are printed on the receipt',
  },
  claim_total_too_large: {
    statusCode: 422,
    message: `The total is above ${formatCop(MAX_CLAIM_TOTAL_COP, 'en')}. Ask the venue to upload this invoice.`,
  },
  claim_rejected_by_venue: {
    statusCode: 409,
    message: 'The venue found that this invoice is not yours. Ask the venue about it.',
  },
  claim_already_settled: { statusCode: 409, message: 'This claim was already settled' },
  invalid_api_key: { statusCode: 401, message: 'The API key is missing, unknown or revoked' },
} satisfies ErrorDefinitions;
