import { EMAIL_CODE_LIFETIME_MINUTES, type Language } from '@cocuyo/core';
import type { Mail } from '../../adapters/mailer';
import type { EmailCodePurpose } from './tables';

const ACTIONS: Record<Language, Record<EmailCodePurpose, string>> = {
  es: {
    verify_email: 'verificar tu correo',
    change_email: 'confirmar tu nuevo correo',
    reset_password: 'crear una contraseña nueva',
    link_identity: 'entrar a tu cuenta con Google o Apple',
    reauthenticate: 'cambiar tu correo o tu contraseña',
  },
  en: {
    verify_email: 'verify your email',
    change_email: 'confirm your new email',
    reset_password: 'choose a new password',
    link_identity: 'sign in to your account with Google or Apple',
    reauthenticate: 'change your email or password',
  },
};

export function formatCodeMail(
  language: Language,
  purpose: EmailCodePurpose,
  code: string,
): Omit<Mail, 'to'> {
  const action = ACTIONS[language][purpose];
  const mails = {
    es: {
      subject: `Tu código de Cocuyo para ${action}`,
      text: `Tu código para ${action} es:\n\n${code}\n\nVence en ${EMAIL_CODE_LIFETIME_MINUTES} minutos. No lo compartas: nadie de Cocuyo te lo va a pedir. Si no lo pediste, ignora este correo.`,
    },
    en: {
      subject: `Your Cocuyo code to ${action}`,
      text: `Your code to ${action} is:\n\n${code}\n\nIt expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don't share it: nobody from Cocuyo will ask for it. If you didn't request it, ignore this email.`,
    },
  };
  return mails[language];
}
