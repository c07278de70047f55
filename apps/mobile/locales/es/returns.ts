import type * as en from '../en';
import type { Translation } from '../types';

export const returns: Translation<typeof en.returns> = {
  return: 'Devolver',
  title: '¿Devolver esta boleta?',
  deadline: 'Puedes devolverla hasta el %{deadline}. No se puede deshacer.',
  toYourBalance: 'A tu saldo',
  toTheirBalance: 'A su saldo',
  coinsBack: 'Monedas usadas: vuelven',
  coinsReversed: 'Monedas ganadas',
  giftNotice: 'Esta boleta fue un regalo. El reembolso es para %{name}, que fue quien la pagó.',
  confirm: 'Devolver boleta',
  keep: 'Conservarla',
  offline: 'Necesitas conexión para devolver una boleta.',
  returned: 'Boleta devuelta.',
  refunded: 'Boleta devuelta. %{amount} volvieron a tu saldo.',
  refusedTitle: 'Esta boleta no se puede devolver',
  reasons: {
    ticket_not_active: 'Ya se usó, se devolvió o se envió como regalo.',
    event_cancelled: 'El evento se canceló, así que su reembolso ya va en camino.',
    ticket_not_returnable: 'Se vendió sin devolución. Todavía puedes regalarla.',
    return_deadline_passed: 'Las devoluciones cerraron el %{deadline}. Todavía puedes regalarla.',
    max_balance_exceeded:
      'Con el reembolso tu saldo pasaría de %{maximum}. Gasta una parte e inténtalo antes del %{deadline}.',
    purchaser_max_balance_exceeded:
      'El reembolso es para quien la compró, y su saldo no puede recibirlo por ahora.',
  },
  apiErrors: {
    ticket_not_active: 'Esta boleta ya se usó, se devolvió o se envió.',
    ticket_not_returnable: 'Esta boleta no tiene devolución.',
    return_deadline_passed: 'Ya pasó el plazo para devolverla.',
    purchaser_max_balance_exceeded:
      'Con el reembolso, el saldo de quien la compró superaría el máximo.',
  },
};
