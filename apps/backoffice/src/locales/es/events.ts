import type * as en from '../en';

export const events: typeof en.events = {
  description: 'Publica tus noches y sigue sus ventas e ingresos.',
  upcoming: {
    label: 'Próximos',
    emptyTitle: 'No hay eventos próximos',
    empty: 'Elige Nuevo evento para poner en venta tu próxima noche.',
  },
  past: {
    label: 'Pasados',
    emptyTitle: 'No hay eventos pasados',
    empty: 'Los eventos pasan aquí cuando terminan.',
  },
  statuses: {
    cancelled: 'Cancelado',
    ended: 'Terminado',
    notOnSale: 'Sin venta',
    soldOut: 'Agotado',
    onSale: 'En venta',
  },
  event: 'Evento',
  sold: 'Vendidas',
  admitted: 'Ingresaron',
  sales: 'Venta de boletas',
  title: 'Título',
  genre: 'Género',
  genreHint: 'Los clientes buscan por género: salsa, reguetón, techno',
  startsAt: 'Inicio',
  endsAt: 'Fin',
  new: 'Nuevo evento',
  create: 'Crear evento',
  edit: 'Editar evento',
  duplicateToNextWeek: 'Duplicar a la próxima semana',
  duplicate: 'Duplicar',
  duplicateMessage:
    'La copia conserva el día de la semana, el horario y los tipos de boleta, y sale a la venta de inmediato.',
  duplicated: 'Evento duplicado. Esta es la copia.',
  reschedule: 'Reprogramar',
  rescheduleHint:
    'Avisaremos a quienes tienen boleta. Si el evento pasa a otra noche, podrán devolverla hasta que abra la puerta.',
  rescheduled: 'Evento reprogramado',
  cancel: 'Cancelar evento',
  refundTotal: {
    one: 'Reembolso por %{count} boleta sin usar',
    other: 'Reembolso por %{count} boletas sin usar',
  },
  cancelMessage:
    'La venta se detiene, y reembolsamos y avisamos a quienes tienen boleta. No se puede deshacer.',
  cancelAndRefund: 'Cancelar y reembolsar',
  cancelled: 'Evento cancelado',
};

export const ticketTypes: typeof en.ticketTypes = {
  title: 'Tipos de boleta',
  add: 'Agregar tipo de boleta',
  edit: 'Editar tipo de boleta',
  publish: 'Poner en venta',
  editHint: 'Las boletas ya vendidas conservan su precio, consumible y plazo de devolución.',
  price: 'Precio',
  credit: 'Consumible',
  creditHint: 'La parte del cover que se puede consumir',
  capacity: 'Aforo',
  returnable: 'Los clientes pueden devolver esta boleta',
  returnDeadline: 'Cierre de devoluciones (horas antes del inicio)',
  returnTerms: 'Devolución hasta %{hours} h antes',
  noReturns: 'Sin devolución',
  emptyTitle: 'No hay tipos de boleta',
  empty: 'Un evento se vende en la app cuando tiene un tipo de boleta.',
};

export const reservations: typeof en.reservations = {
  description: 'Las solicitudes nuevas aparecen solas.',
  disabled: 'Este sitio no está recibiendo reservas. Actívalas en Perfil del sitio.',
  byNight: {
    label: 'Por noche',
    emptyTitle: 'No hay reservas para esta noche',
    empty: 'Elige otra noche o revisa las solicitudes.',
  },
  requests: {
    label: 'Solicitudes (%{requestCount})',
    emptyTitle: 'No hay solicitudes por responder',
    empty: 'Las solicitudes de cualquier noche esperan aquí tu respuesta.',
  },
  statuses: {
    pending: 'Pendiente',
    confirmed: 'Confirmada',
    declined: 'Rechazada',
    cancelled: 'Cancelada',
    no_show: 'No llegó',
  },
  partySize: { one: '%{count} persona', other: '%{count} personas' },
  call: 'Llamar al %{phone}',
  confirmed: 'Reserva confirmada',
  decline: 'Rechazar',
  declineTitle: '¿Rechazar esta reserva?',
  declineMessage: 'Le avisaremos a %{name}. No se puede deshacer.',
  declined: 'Reserva rechazada',
  markNoShow: 'Marcar que no llegó',
  noShowTitle: '¿Marcar que no llegó?',
  noShowMessage: 'Quedará registrado que %{name} no llegó. No se puede deshacer.',
  markedNoShow: 'Quedó registrado que no llegó',
};
