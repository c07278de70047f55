import type * as en from '../en';
import type { Translation } from '../types';

export const amount: Translation<typeof en.amount> = {
  label: 'Monto',
  range: 'Desde %{minimum} hasta %{maximum}',
  invalid: 'Escribe pesos sin centavos, como 85.500.',
  belowMinimum: 'El mínimo es %{amount}.',
  aboveMaximum: 'El máximo es %{amount}.',
};
