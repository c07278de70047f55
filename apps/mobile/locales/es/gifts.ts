import type * as en from '../en';
import type { Translation } from '../types';

export const gifts: Translation<typeof en.gifts> = {
  title: 'Regalos',
  gift: 'Regalar',
  steps: {
    ticket: 'Regalar una boleta',
    voucher: 'Regalar este bono',
    confirmation: '¿Enviar este regalo?',
    sent: 'Tu regalo está listo',
  },
  contact: 'Correo o celular',
  contactHint: '¿Para quién es? No importa si todavía no tiene Cocuyo.',
  nothingLeft: 'Aquí ya no queda nada por regalar.',
  delivery: { email: 'Le avisamos por correo', phone: 'Tú le compartes un enlace' },
  terms: {
    ticket:
      'Tu QR de esta boleta deja de servir ya. Puedes cancelar mientras no la acepte. Si no la acepta en %{days} días, vuelve a ti.',
    voucher:
      'Se va todo el saldo del bono; tus sellos se quedan. Puedes cancelar mientras no lo acepte. Si no lo acepta en %{days} días, vuelve a ti.',
  },
  send: 'Enviar regalo',
  changeRecipient: 'Cambiar destinatario',
  offline: 'Necesitas conexión para enviar un regalo.',
  sentMessage: 'Se lo enviamos a %{contact}. Te avisamos cuando lo acepte.',
  sendAnother: { one: 'Regalar tu última boleta', other: 'Regalar otra (quedan %{count})' },
  done: 'Listo',
  share: 'Compartir enlace',
  shareHint: '%{contact} necesita tu enlace o este código para recibirlo.',
  shareFailed: 'No se pudo compartir. Inténtalo de nuevo.',
  shareMessage: {
    ticket:
      'Te regalé una boleta para %{title} en %{venue}. Recíbela en Cocuyo: %{url}\nCódigo de regalo: %{code}',
    voucher:
      'Te regalé un bono de %{title} para %{venue}. Recíbelo en Cocuyo: %{url}\nCódigo de regalo: %{code}',
  },
  sentGifts: 'Regalos que enviaste',
  to: 'Para %{contact}',
  from: 'De %{name}',
  someone: 'alguien',
  voucherFor: 'Bono para %{venue}',
  credit: '%{amount} consumibles',
  statuses: {
    sent: 'Pendiente',
    claimed: 'Aceptado',
    declined: 'Rechazado',
    cancelled: 'Cancelado',
    expired: 'Vencido',
  },
  pendingUntil: 'Tiene hasta el %{deadline}',
  acceptBefore: 'Acéptalo antes del %{deadline}',
  waiting: { one: 'Tienes un regalo por aceptar', other: 'Tienes %{count} regalos por aceptar' },
  accept: 'Aceptar',
  decline: 'Rechazar',
  declineTitle: '¿Rechazar este regalo?',
  declineMessage: 'Se le devuelve a %{name}.',
  declineConfirm: 'Sí, rechazarlo',
  cancel: 'Cancelar regalo',
  cancelFor: 'Cancelar regalo para %{contact}',
  cancelTitle: '¿Cancelar este regalo?',
  cancelMessage: 'Vuelve a ti y %{contact} ya no podrá aceptarlo.',
  cancelConfirm: 'Sí, cancelarlo',
  keep: 'Ahora no',
  outcomes: {
    accept: {
      ticket: 'Ya es tuya. Está en Mis boletas.',
      voucher: 'Ya es tuyo. Está en Mis bonos.',
    },
    decline: {
      ticket: 'La boleta volvió a quien la envió.',
      voucher: 'El bono volvió a quien lo envió.',
    },
    cancel: { ticket: 'La boleta es tuya otra vez.', voucher: 'El saldo volvió a tu bono.' },
  },
  emptyTitle: 'Aún no hay regalos',
  emptyMessage: 'Para enviar uno, abre una boleta o un bono y toca Regalar.',
  enterCode: 'Escribir un código',
  codeTitle: 'Recibe tu regalo',
  code: 'Código de regalo',
  optionalCode: 'Código de regalo (opcional)',
  codeHint:
    'El código viene en el mensaje que te enviaron. Sirve si el regalo es para tu número, %{phone}.',
  openGift: 'Abrir regalo',
  signInHint: 'Ingresa o crea una cuenta para recibir tu regalo.',
  validation: {
    contact: 'Escribe un correo, o un celular como 300 123 4567',
    self: 'Ese contacto es tuyo. Escribe el de otra persona.',
    code: 'Escribe las 10 letras y números del código',
  },
  apiErrors: {
    gift_not_pending: 'Este regalo ya no está pendiente.',
    gift_voucher_empty: 'Este bono no tiene saldo para regalar.',
    gift_to_self: 'No puedes enviarte un regalo.',
    invalid_claim_code: 'Este código no corresponde a un regalo para tu número de celular.',
  },
};
