import { calculateNitCheckDigit } from '../accounts/idNumber';
import { formatInteger } from '../common/money';

/** Formats a stored NIT as it is printed, with its check digit: `900.123.456-8`. */
export function formatNit(nit: string): string {
  return `${formatInteger(Number(nit), 'es')}-${calculateNitCheckDigit(nit)}`;
}
