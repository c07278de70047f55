import type * as en from '../en';
import type { Translation } from '../types';

const notAccepted = 'Este sitio no recibe reservas.';

const timeErrors = {
  reservation_in_past: 'Esa hora ya pasó.',
  reservation_outside_hours: 'El sitio está cerrado a esa hora.',
};

export const reservations: Translation<typeof en.reservations> = {
  title: 'Reservas',
  reserve: 'Reservar',
  reserveTable: 'Reservar mesa',
  findTable: 'Buscar mesa',
  myReservations: 'Mis reservas',
  searchVenue: 'Buscar por nombre',
  noVenueTitle: 'No encontramos mesas',
  noVenueMessage: 'Prueba con otro nombre u otra ciudad.',
  date: 'Fecha',
  time: 'Hora de Colombia',
  partySize: 'Personas',
  note: 'Nota (opcional)',
  notePlaceholder: 'Un cumpleaños, una alergia',
  noteTooLong: 'Usa máximo %{length} caracteres.',
  hoursOnDate: 'Horario de ese día: %{hours}',
  closedOnDate: 'El sitio no abre ese día.',
  afterMidnight: 'Es de madrugada, en la noche del %{day}.',
  notAccepted,
  timeErrors,
  explanation: 'Te avisamos cuando el sitio responda.',
  submit: 'Pedir mesa',
  requested: 'Solicitud enviada a %{venue}',
  upcoming: 'Próximas',
  past: 'Pasadas',
  empty: {
    upcoming: 'No tienes reservas próximas',
    past: 'No tienes reservas pasadas',
  },
  emptyMessage: 'Pide una mesa y mira aquí la respuesta.',
  people: {
    one: '1 persona',
    other: '%{count} personas',
  },
  statuses: {
    pending: 'Pendiente',
    confirmed: 'Confirmada',
    declined: 'Rechazada',
    cancelled: 'Cancelada',
    no_show: 'No asististe',
  },
  cancel: 'Cancelar reserva',
  cancelLabel: 'Cancelar reserva: %{venue}',
  cancelTitle: '¿Cancelar esta reserva?',
  cancelMessage: 'Liberas tu mesa en %{venue} del %{dateTime}.',
  confirmCancel: 'Sí, cancelarla',
  keep: 'Conservarla',
  cancelled: 'Reserva cancelada',
  apiErrors: {
    ...timeErrors,
    reservations_not_accepted: notAccepted,
    reservation_status_conflict: 'Esta reserva ya no se puede cambiar así.',
    reservation_not_due: 'La inasistencia solo se puede marcar desde la hora de la reserva.',
  },
};
