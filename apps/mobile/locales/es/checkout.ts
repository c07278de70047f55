import type * as en from '../en';
import type { Translation } from '../types';

export const checkout: Translation<typeof en.checkout> = {
  title: 'Tu compra',
  payWith: 'Paga con',
  useCoins: 'Usar monedas',
  useBalance: 'Usar saldo',
  available: 'Tienes %{amount}',
  card: 'Tarjeta',
  credit: '%{amount} son consumibles',
  coinsToEarn: 'Ganarás %{coins}',
  returnable: 'Puedes devolverla hasta %{hours} horas antes del evento.',
  notReturnable: 'Esta boleta no tiene devolución.',
  pay: 'Pagar %{amount}',
  getFree: 'Confirmar',
  offline: 'Necesitas conexión para comprar.',
  paidTitle: '¡Listo, ya tienes plan!',
  paidMessage: {
    one: 'Tu boleta quedó guardada en este celular y abre sin señal.',
    other: 'Tus %{count} boletas quedaron guardadas en este celular y abren sin señal.',
  },
  coinsEarned: 'Ganaste %{coins}',
  viewTickets: 'Ver mis boletas',
  apiErrors: {
    sold_out: 'No quedan suficientes boletas.',
    not_on_sale: 'Estas boletas no están a la venta.',
    price_changed: 'El precio cambió. El nuevo total es %{totalCop}.',
    order_withdrawn: 'Esta compra fue cancelada o reemplazada por otra.',
    tenders_exceed_total: 'El saldo y las monedas superan el total.',
    event_ended: 'Este evento ya terminó.',
    event_cancelled: 'Este evento fue cancelado.',
  },
};
