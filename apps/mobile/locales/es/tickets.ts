import type * as en from '../en';
import type { Translation } from '../types';

export const tickets: Translation<typeof en.tickets> = {
  title: 'Mis boletas',
  detailTitle: 'Boleta',
  periods: {
    upcoming: 'Próximas',
    past: 'Pasadas',
  },
  empty: {
    upcoming: {
      title: 'No tienes boletas próximas',
      message: 'Las boletas que compres quedan aquí y abren sin señal.',
    },
    past: {
      title: 'No tienes boletas pasadas',
      message: 'Aquí quedará el historial de tus salidas.',
    },
  },
  findVenue: 'Buscar un sitio',
  count: {
    one: '1 boleta',
    other: '%{count} boletas',
  },
  startsIn: 'Empieza en %{time}',
  inProgress: 'Ya empezó',
  statuses: {
    used: 'Usada',
    returned: 'Devuelta',
    gifted_pending: 'Regalo pendiente',
    expired: 'Vencida',
  },
  eventCancelled: 'Evento cancelado',
  admittedAt: 'Entraste a las %{time}',
  doorOpens: 'Vale en la puerta desde las %{from} hasta las %{until}',
  notFoundTitle: 'Esta boleta no está en este celular',
  notFoundMessage: 'Puede que se haya devuelto o regalado.',
};
