import type * as en from '../en';
import type { Translation } from '../types';

export const orders: Translation<typeof en.orders> = {
  title: 'Pago',
  pendingTitle: 'Esperando tu pago',
  pendingMessage:
    'Termina de pagar en la página segura. Si ya pagaste, esta pantalla se actualiza sola.',
  pendingRow: 'Pago en curso',
  timeLeft: 'Tienes %{time} para pagar',
  openPage: 'Abrir página de pago',
  openPageFailed: 'No pudimos abrir la página de pago.',
  cancel: 'Cancelar pago',
  cancelTitle: '¿Cancelar este pago?',
  cancelMessage: 'Liberaremos lo que tenemos reservado para ti.',
  cancelConfirm: 'Sí, cancelarlo',
  keep: 'Seguir esperando',
  tryAgain: 'Intentar de nuevo',
  failedTitle: 'El pago no se completó',
  declinedTitle: 'Pago rechazado',
  refundedTitle: 'Pago reembolsado',
  refundedMessage: 'Te devolvimos este pago.',
  failures: {
    declined: 'No te cobramos nada. Prueba con otro medio de pago.',
    expired: 'Se acabó el tiempo para pagar.',
    cancelled: 'Este pago fue cancelado.',
    replaced: 'Una compra más reciente reemplazó esta.',
    gateway_unavailable:
      'Los pagos con tarjeta no están disponibles por ahora. No te cobramos nada.',
    unfulfillable: 'No pudimos completar tu pedido, así que el cobro vuelve a tu tarjeta.',
  },
  unconfirmedTitle: 'No pudimos confirmar tu pago',
  unconfirmedMessage:
    'Puede que tu pago de %{amount} sí haya pasado. Reintenta para completarlo: no te cobraremos dos veces.',
  startOver: 'Empezar de nuevo',
  startOverTitle: '¿Empezar un pago nuevo?',
  startOverMessage: 'Si el primero sí pasó, pagar otra vez será un segundo cobro.',
  startOverConfirm: 'Empezar un pago nuevo',
};
