import { parseRotatingCode, type RotatingCode } from '../common/rotatingCode';

// A deep link, so that the phone's own camera also opens the bill in the app.
const BILL_PREFIX = 'cocuyo://bills/';
const PAYMENT_PREFIX = 'cocuyo-payment:';
const VOUCHER_PREFIX = 'cocuyo-voucher:';

const ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The QR codes that are shown inside a venue. A ticket's is the only one without a prefix. */
export type VenueCode =
  { kind: 'bill' | 'payment'; id: string } | { kind: 'voucher' | 'ticket'; code: RotatingCode };

export function formatBillCode(billId: string): string {
  return BILL_PREFIX + billId;
}

export function formatPaymentCode(paymentId: string): string {
  return PAYMENT_PREFIX + paymentId;
}

/** `rotatingPayload` is the result of `formatRotatingCode` for the voucher. */
export function formatVoucherCode(rotatingPayload: string): string {
  return VOUCHER_PREFIX + rotatingPayload;
}

function getTextAfterPrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length) : '';
}

export function parseVenueCode(payload: string): VenueCode | null {
  const text = payload.trim();

  const billId = getTextAfterPrefix(text, BILL_PREFIX);
  if (ID_PATTERN.test(billId)) {
    return { kind: 'bill', id: billId };
  }
  const paymentId = getTextAfterPrefix(text, PAYMENT_PREFIX);
  if (ID_PATTERN.test(paymentId)) {
    return { kind: 'payment', id: paymentId };
  }
  const voucherCode = parseRotatingCode(getTextAfterPrefix(text, VOUCHER_PREFIX));
  if (voucherCode) {
    return { kind: 'voucher', code: voucherCode };
  }
  const ticketCode = parseRotatingCode(text);
  return ticketCode && { kind: 'ticket', code: ticketCode };
}
