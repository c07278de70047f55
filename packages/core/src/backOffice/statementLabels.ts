import type { Language } from '../common/language';

const ENGLISH_LABELS = {
  venue: 'Venue',
  from: 'From',
  to: 'To',
  openingOwedCop: 'Owed at opening',
  closingOwedCop: 'Owed at closing',
  businessDate: 'Night',
  ticketsCop: 'Tickets',
  paymentsCop: 'Payments',
  vouchersCop: 'Vouchers',
  receiptCoinsCop: 'Receipt coins',
  commissionCop: 'Commission',
  payoutsCop: 'Payouts',
  owedCop: 'Owed',
  total: 'Total',
};

/** The headings of a statement, shared by its page and its CSV file. */
export const STATEMENT_LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  es: {
    venue: 'Sitio',
    from: 'Desde',
    to: 'Hasta',
    openingOwedCop: 'Saldo inicial',
    closingOwedCop: 'Saldo final',
    businessDate: 'Noche',
    ticketsCop: 'Boletas',
    paymentsCop: 'Pagos',
    vouchersCop: 'Bonos',
    receiptCoinsCop: 'Monedas de facturas',
    commissionCop: 'Comisión',
    payoutsCop: 'Giros',
    owedCop: 'Saldo',
    total: 'Total',
  },
};
