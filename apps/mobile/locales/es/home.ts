import type * as en from '../en';
import type { Translation } from '../types';

export const home: Translation<typeof en.home> = {
  title: 'Inicio',
  greeting: 'Hola, %{name}',
  nextTicket: 'Tu próxima boleta',
  tonight: 'Esta noche',
  noTicketTitle: 'Aún no tienes plan',
  noTicketMessage: 'Compra el cover antes de salir.',
};
