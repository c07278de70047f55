/** A CUFE or CUDE is a SHA-384 digest in hexadecimal. */
export const CUFE_LENGTH = 96;

const CUFE_PATTERN = /^[0-9a-f]{96}$/;

/** Returns the CUFE in lowercase without whitespace, or `null` if `text` is anything else. */
export function parseCufe(text: string): string | null {
  const cufe = text.replace(/\s/g, '').toLowerCase();
  return CUFE_PATTERN.test(cufe) ? cufe : null;
}

/** Returns the address of the document's page at DIAN. A URL from a QR is never trusted. */
export function getOfficialInvoiceUrl(cufe: string): string {
  return `https://catalogo-vpfe.dian.gov.co/document/searchqr?documentkey=${cufe}`;
}
