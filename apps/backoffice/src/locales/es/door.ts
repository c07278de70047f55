import type * as en from '../en';

export const doorConflicts: typeof en.doorConflicts = {
  title: 'Conflictos en puerta',
  description:
    'Personas que un escáner dejó entrar sin conexión, con una boleta que ya no era válida. Estos ingresos no dieron consumible ni sello.',
  emptyTitle: 'No hay conflictos',
  empty: 'Si hay alguno, aparece aquí cuando el escáner recupere la conexión.',
  scannedAt: 'Ingreso',
  reason: 'Qué pasó',
  holder: 'Titular actual',
  staff: 'Escaneó',
  otherAdmission: 'Otro ingreso a las %{time}',
  reasons: {
    admitted_twice: 'Ingresó dos veces',
    ticket_gifted: 'La boleta fue regalada',
    ticket_returned: 'La boleta fue devuelta',
    event_cancelled: 'El evento fue cancelado',
    invalid_time: 'Hora no válida para el evento',
  },
};
