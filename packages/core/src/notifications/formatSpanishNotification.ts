import { formatBogotaDateTime, formatBogotaTime } from '../common/bogotaTime';
import { formatCop } from '../common/money';
import type { GiftItem } from '../gifts/schemas';
import type { NotificationSource, NotificationText } from './formatNotification';

function formatEvent(event: { eventTitle: string; venueName: string; startsAt: string }): string {
  return `${event.eventTitle} en ${event.venueName} (${formatBogotaDateTime(event.startsAt, 'es')})`;
}

function formatItem(item: GiftItem): string {
  return item.type === 'ticket'
    ? `boleta para ${formatEvent(item)}`
    : `bono de ${formatCop(item.amountCop, 'es')} para ${item.venueName}`;
}

function formatIndefiniteItem(item: GiftItem): string {
  return `${item.type === 'ticket' ? 'una' : 'un'} ${formatItem(item)}`;
}

function formatTable(table: { partySize: number; venueName: string; dateTime: string }): string {
  return `mesa para ${table.partySize} en ${table.venueName} (${formatBogotaDateTime(table.dateTime, 'es')})`;
}

export function formatSpanishNotification({
  content,
  actorName,
}: NotificationSource): NotificationText {
  const name = actorName || 'Alguien';

  switch (content.type) {
    case 'gift_received':
      return {
        title: 'Tienes un regalo',
        body: `${name} te envió ${formatIndefiniteItem(content.item)}.`,
      };
    case 'gift_claimed':
      return {
        title: 'Un regalo te estaba esperando',
        body: `${name} te envió ${formatIndefiniteItem(content.item)}. Ya está en tu cuenta.`,
      };
    case 'gift_accepted':
      return { title: 'Regalo aceptado', body: `${name} aceptó tu ${formatItem(content.item)}.` };
    case 'gift_declined':
      return {
        title: 'Regalo rechazado',
        body: `Tu ${formatItem(content.item)} volvió a tu cuenta.`,
      };
    case 'gift_expired':
      return {
        title: 'No aceptaron tu regalo a tiempo',
        body: `Tu ${formatItem(content.item)} volvió a tu cuenta.`,
      };
    case 'reservation_confirmed':
      return { title: 'Reserva confirmada', body: `Tu ${formatTable(content)} está confirmada.` };
    case 'reservation_declined':
      return {
        title: 'Reserva rechazada',
        body: `No se pudo confirmar tu ${formatTable(content)}.`,
      };
    case 'event_cancelled':
      return {
        title: 'Evento cancelado',
        body: `Se canceló ${formatEvent(content)}. Las boletas sin usar se reembolsan al saldo Cocuyo de quien las compró.`,
      };
    case 'event_rescheduled': {
      const returnOffer = content.returnDeadline
        ? ` Si no puedes ir, puedes devolver tu boleta hasta el ${formatBogotaDateTime(content.returnDeadline, 'es')}.`
        : '';
      return {
        title: 'Evento reprogramado',
        body: `${content.eventTitle} en ${content.venueName} ahora es el ${formatBogotaDateTime(content.startsAt, 'es')}, hasta las ${formatBogotaTime(content.endsAt)}.${returnOffer}`,
      };
    }
    case 'ticket_refunded':
      return {
        title: 'Reembolsamos una boleta que regalaste',
        body: `${formatCop(content.balanceCop, 'es')} de ${content.eventTitle} volvieron a tu saldo.`,
      };
    case 'card_refunded':
      return {
        title: 'Pago reembolsado',
        body: `No pudimos completar tu orden, así que devolvimos ${formatCop(content.amountCop, 'es')} a la tarjeta o billetera con la que pagaste. Tu banco puede tardar unos días en mostrarlo.`,
      };
  }
}
