import type * as en from '../en';
import type { Translation } from '../types';

export const emailCodes: Translation<typeof en.emailCodes> = {
  title: 'Revisa tu correo',
  message: 'Escribe el código que enviamos a %{email}. Dura %{minutes} minutos.',
  code: 'Código',
  confirm: 'Confirmar',
  send: 'Enviar código',
  resend: 'Enviar otro código',
  sent: 'Código enviado',
  apiErrors: {
    invalid_email_code: 'El código no coincide o ya venció. Revísalo o pide otro.',
  },
};
