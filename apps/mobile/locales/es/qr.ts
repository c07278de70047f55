import type * as en from '../en';
import type { Translation } from '../types';

export const qr: Translation<typeof en.qr> = {
  label: 'Código QR',
  nextCode: 'Código nuevo en %{seconds} s',
  missingSecret: 'Conéctate una vez para cargar este código.',
};
