import type * as en from '../en';
import type { Translation } from '../types';

export const venues: Translation<typeof en.venues> = {
  categories: {
    club: 'Discoteca',
    bar: 'Bar',
    restaurant: 'Restaurante',
  },
  events: 'Eventos',
  noEvents: 'Por ahora no hay eventos a la venta.',
  hours: 'Horario',
  closed: 'Cerrado',
  noHours: 'Sin horario publicado',
  alwaysOpen: 'Abierto 24 horas',
  openUntil: 'Abierto hasta las %{time}',
  openUntilDay: 'Abierto hasta el %{dayAndTime}',
  opensAt: 'Cerrado · Abre a las %{time}',
  opensOnDay: 'Cerrado · Abre el %{dayAndTime}',
  tonightAt: 'Hoy %{time}',
  directions: 'Cómo llegar',
  mapsAppFailed: 'Esa app no abrió. Prueba con otra.',
  credit: '%{amount} consumibles',
  noCredit: 'Solo entrada',
  buy: 'Comprar',
  buyLabel: 'Comprar boleta: %{name}',
  soldOut: 'Agotado',
  notOnSale: 'No disponible',
  cancelled: 'Cancelado',
  remaining: {
    one: 'Queda 1',
    other: 'Quedan %{count}',
  },
};
