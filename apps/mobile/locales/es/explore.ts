import type * as en from '../en';
import type { Translation } from '../types';

export const explore: Translation<typeof en.explore> = {
  title: 'Explorar',
  emptyTitle: 'Aún no hay sitios',
  emptyMessage: 'Aquí verás las discotecas, bares y restaurantes que se unan.',
};
