import type * as en from '../en';
import type { Translation } from '../types';

export const door: Translation<typeof en.door> = {
  title: 'Escáner de puerta',
  entryHint: 'Escanea boletas y da ingreso',
  instruction: 'Apunta al código QR de la boleta',
  cameraReason: 'Cocuyo solo la usa para leer los códigos de las boletas. No graba nada.',
  checking: 'Verificando…',
  results: {
    ADMIT: 'ADMITIR',
    REJECT: 'RECHAZAR',
  },
  scanNext: 'Escanear otra',
  uncheckedTitle: 'Sin verificar',
  alreadyUsedAt: 'Ya se usó a las %{time}',
  rejections: {
    malformed_code: 'No es una boleta de Cocuyo',
    unknown_ticket: 'Boleta desconocida',
    invalid_signature: 'Código no válido',
    wrong_venue: 'La boleta es de otro sitio',
    already_used: 'Ya se usó',
    event_cancelled: 'El evento fue cancelado',
    ticket_returned: 'La boleta fue devuelta',
    gift_pending: 'La boleta es un regalo pendiente',
    event_ended: 'El evento ya terminó',
    door_not_open: 'Aún es temprano para este evento',
    code_expired: 'El código venció',
  },
};
