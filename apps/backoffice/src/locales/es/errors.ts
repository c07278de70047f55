import {
  EMAIL_CODE_LENGTH,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VENUE_PHOTO_COUNT,
  MIN_PHOTO_SIDE_PIXELS,
  MIN_RESCHEDULE_NOTICE_HOURS,
  MIN_TICKET_PRICE_COP,
} from '@cocuyo/core';
import type * as en from '../en';

export const validation: typeof en.validation = {
  required: 'Completa este campo',
  invalid: 'Revisa este dato',
  amount: 'Escribe pesos sin centavos, como 85.500',
  min: 'El mínimo es %{limit}',
  max: 'El máximo es %{limit}',
  minLength: 'Usa al menos %{limit} caracteres',
  maxLength: 'Usa máximo %{limit} caracteres',
  checkFields: 'No se guardó. Revisa los campos marcados en rojo.',
};

export const fieldRules: typeof en.fieldRules = {
  capacity: 'Escribe un número entero',
  code: `Escribe los ${EMAIL_CODE_LENGTH} dígitos del correo`,
  commissionBasisPoints: 'Escribe un porcentaje de 0 a 100, como 8,5',
  creditCop: 'El consumible no puede superar el precio',
  email: 'Escribe un correo como nombre@example.com',
  endsAt: 'El fin debe ser después del inicio y no haber pasado',
  hours: 'Cada turno necesita hora de apertura y de cierre',
  idNumber: 'El número no es válido para ese tipo de documento',
  lat: 'Escribe una ubicación en Colombia, como 4.6486, -74.0628',
  priceCop: `Escribe 0 si la entrada es gratis, o al menos ${MIN_TICKET_PRICE_COP}`,
  returnDeadlineHours: 'Escribe un número entero',
  stampGoal: 'Escribe un número entero',
  taxId: 'Revisa el NIT y su dígito de verificación',
};

export const apiErrors: typeof en.apiErrors = {
  account_has_role: 'Esta persona ya tiene otro rol en Cocuyo',
  capacity_below_sold:
    'El aforo no puede ser menor que lo vendido o en proceso de pago: %{minCapacity}',
  claim_already_settled: 'Este reclamo ya fue resuelto',
  event_cancelled: 'Este evento fue cancelado',
  event_ended: 'Este evento ya terminó',
  forbidden: 'Tu cuenta no tiene permiso para hacer esto',
  idempotency_key_reused: 'Tu intento anterior sí se guardó. Cierra este formulario para verlo.',
  internal_error: 'Algo falló de nuestro lado. Intenta de nuevo.',
  invalid_credentials: 'Correo o contraseña incorrectos',
  invalid_email_code: 'El código es incorrecto o ya venció',
  invalid_input: 'Hay un dato que no es válido',
  invalid_session: 'Tu sesión terminó. Inicia sesión de nuevo.',
  malformed_request: 'No se pudo leer la solicitud',
  not_found: 'No encontramos lo que buscas',
  payload_too_large: 'El envío es demasiado grande',
  payment_already_voided: 'Este pago ya fue anulado',
  payout_exceeds_owed: 'Al sitio solo se le deben %{owedCop}',
  photo_limit_reached: `Un sitio puede tener ${MAX_VENUE_PHOTO_COUNT} fotos. Quita una primero.`,
  photo_resolution_too_high: `La foto tiene más de ${MAX_PHOTO_MEGAPIXELS} megapíxeles`,
  photo_resolution_too_low: `La foto debe medir al menos ${MIN_PHOTO_SIDE_PIXELS} píxeles por lado`,
  photo_unreadable: 'El archivo está dañado o no es una foto JPEG, PNG o WebP',
  rate_limited: 'Demasiados intentos. Intenta más tarde.',
  reschedule_too_soon: `Quienes tienen boleta necesitan ${MIN_RESCHEDULE_NOTICE_HOURS} horas para devolverla antes de que abra la puerta. Elige un inicio más tarde o cancela el evento.`,
  reservation_in_past: 'La hora de la reserva ya pasó',
  reservation_not_due: 'Solo puedes marcar que no llegó desde la hora de la reserva',
  reservation_status_conflict: 'Esta reserva ya no admite ese cambio',
  service_unavailable: 'El servicio no está disponible por el momento',
  verified_account_not_found:
    'Ninguna cuenta ha verificado este correo. Pídele que se registre en la app y lo verifique.',
};
