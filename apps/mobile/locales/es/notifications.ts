import type * as en from '../en';
import type { Translation } from '../types';

export const notifications: Translation<typeof en.notifications> = {
  title: 'Notificaciones',
  unreadCount: { one: 'Notificaciones, 1 sin leer', other: 'Notificaciones, %{count} sin leer' },
  new: 'Nueva',
  emptyTitle: 'No hay novedades',
  emptyMessage: 'Aquí verás lo que pase con tus regalos, reservas y eventos.',
  enable: 'Activar notificaciones',
  enableHint: 'Para recordatorios y regalos',
  primerTitle: 'Que no se te pase la rumba',
  primerReason:
    'Te avisamos antes de que empiece un evento y de que venza tu consumible, y te contamos de tus regalos y reservas.',
  channels: { updates: 'Regalos, reservas y eventos', reminders: 'Recordatorios' },
  eventReminder: 'Empieza a las %{time} en %{venue}. Tu boleta abre sin señal.',
  creditReminderTitle: 'Te quedan %{amount} de consumible',
  creditReminder: 'Úsalos en %{venue} antes de las %{time}.',
};
