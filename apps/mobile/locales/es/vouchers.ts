import type * as en from '../en';
import type { Translation } from '../types';

export const vouchers: Translation<typeof en.vouchers> = {
  title: 'Mis bonos',
  detailTitle: 'Bono',
  balance: 'Saldo del bono',
  emptyTitle: 'Aún no tienes bonos ni sellos',
  emptyMessage: 'Cada visita te da un sello. También puedes comprar un bono de tu sitio favorito.',
  notFoundTitle: 'Este bono no está en este celular',
  notFoundMessage: 'Puede que sea de otra cuenta.',
  viewAll: 'Ver mis bonos',
  showToStaff: 'Muestra este código para usarlo',
  noBalance: 'Tu código aparecerá aquí cuando el bono tenga saldo.',
  stampCount: '%{stamps} de %{goal} sellos',
  visitsToReward: {
    one: 'Con 1 visita más sumas %{amount} a tu bono',
    other: 'Con %{count} visitas más sumas %{amount} a tu bono',
  },
  stampRule: 'Un sello por noche, al entrar con boleta o pagar %{amount} o más.',
  addValue: 'Recargar este bono',
  venueSection: 'Paga y gana',
  buy: 'Comprar un bono',
  buyHint: 'Para gastar aquí o regalar',
  amountLabel: 'Bono de %{venue}',
  terms: 'Solo sirve en %{venue} y no se puede convertir en saldo.',
  paidTitle: 'Tu bono está listo',
  paidMessage: 'Le sumamos %{amount}.',
};
