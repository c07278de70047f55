/** The lowercase keys under which invoicing software writes each field, most reliable first. */
const FIELD_KEYS = {
  cufe: ['cufe/cude', 'cufe', 'cude', 'documentkey'],
  url: ['https', 'http', 'url', 'qrcode'],
  invoiceNumber: ['numfac', 'nrofactura', 'numde', 'numds', 'nrodocumento'],
  date: ['fecfac', 'fechafactura', 'fecde', 'fecds', 'fecha'],
  time: ['horfac', 'horafactura', 'horde', 'hords', 'hora'],
  issuer: ['nitfac', 'nitfacturador', 'numemisor', 'nitemisor'],
  buyer: [
    'docadq',
    'docadquiriente',
    'docadquirente',
    'nitadquiriente',
    'nitadquirente',
    'nitadq',
    'numidentadquiriente',
    'numidentadquirente',
  ],
  // Beside `ValTolFac`, `ValorTotalFactura` can hold the amount before tax.
  total: [
    'valtolfac',
    'valtotfac',
    'valtolde',
    'valtolds',
    'valfacim',
    'valfacimp',
    'valtotal',
    'valortotal',
    'valortotalfactura',
  ],
  creditNote: ['notacredito', 'notacrédito', 'valncr'],
  // Debit notes, and the support documents that a buyer issues for a seller who does not invoice.
  otherDocument: ['notadebito', 'notadébito', 'cuds', 'numsno', 'docabs'],
  // Listed because a key ends the previous value in a payload without separators.
  unused: ['valfac', 'valde', 'valds', 'valiva', 'valoriva', 'valotroim', 'tipodocumento'],
};

export type InvoiceQrFields = Record<keyof typeof FIELD_KEYS, string[]>;

const LABEL_PATTERN = new RegExp(`(${Object.values(FIELD_KEYS).flat().join('|')})\\s*[:=]`, 'i');

/**
 * Splits `raw` at its known keys, so that separators are irrelevant, and returns each field's
 * values in the order of `FIELD_KEYS`. A value may end with a separator or with unknown fields.
 */
export function splitInvoiceQrFields(raw: string): InvoiceQrFields {
  // With a capture group, `split` returns the leading text and then keys and values alternately.
  const [, ...tokens] = raw.split(LABEL_PATTERN);
  const entries = tokens
    .filter((_token, index) => index % 2 === 0)
    .map((key, index) => ({ key: key.toLowerCase(), value: tokens[2 * index + 1] ?? '' }));

  function listValues(key: string): string[] {
    return entries.filter((entry) => entry.key === key).map((entry) => entry.value.trim());
  }

  return Object.fromEntries(
    Object.entries(FIELD_KEYS).map(([field, keys]) => [field, keys.flatMap(listValues)]),
  ) as InvoiceQrFields;
}
