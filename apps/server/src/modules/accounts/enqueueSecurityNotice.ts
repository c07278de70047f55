import { DELETION_GRACE_DAYS, type Language } from '@cocuyo/core';
import type { Mail } from '../../adapters/mailer';
import type { Transaction } from '../../database/runTransaction';
import { enqueueMail } from '../mail/enqueueMail';
import type { UserRow } from './tables';

type SecurityNotice = 'password_changed' | 'email_changed' | 'deletion_requested';

const NOTICES: Record<SecurityNotice, Record<Language, Omit<Mail, 'to'>>> = {
  password_changed: {
    es: {
      subject: 'Tu contraseña de Cocuyo cambió',
      text: 'Tu contraseña cambió y cerramos tus otras sesiones. Si no fuiste tú, abre Cocuyo y toca «Olvidé mi contraseña».',
    },
    en: {
      subject: 'Your Cocuyo password was changed',
      text: 'Your password was changed and your other devices were signed out. If this wasn’t you, open Cocuyo and tap “Forgot password”.',
    },
  },
  email_changed: {
    es: {
      subject: 'El correo de tu cuenta de Cocuyo cambió',
      text: 'Tu cuenta de Cocuyo ahora usa otro correo. Si no fuiste tú, responde a este mensaje cuanto antes.',
    },
    en: {
      subject: 'The email of your Cocuyo account was changed',
      text: 'Your Cocuyo account now uses another email. If this wasn’t you, reply to this message right away.',
    },
  },
  deletion_requested: {
    es: {
      subject: 'Vamos a eliminar tu cuenta de Cocuyo',
      text: `Borraremos tus datos personales en ${DELETION_GRACE_DAYS} días, o cuando termine el último evento para el que tienes boleta. Para conservar tu cuenta, abre Cocuyo antes y cancela la solicitud en Perfil.`,
    },
    en: {
      subject: 'Your Cocuyo account will be deleted',
      text: `We will erase your personal data in ${DELETION_GRACE_DAYS} days, or when the last event you have a ticket for ends. To keep your account, open Cocuyo before then and cancel the request in Profile.`,
    },
  },
};

/** Tells the owner of a verified address about a change that they may not have made. */
export async function enqueueSecurityNotice(
  transaction: Transaction,
  user: UserRow,
  notice: SecurityNotice,
  now: Date,
): Promise<void> {
  if (user.emailVerifiedAt !== null) {
    const mail = { userId: user.id, to: user.email, ...NOTICES[notice][user.language] };
    await enqueueMail(transaction, mail, now);
  }
}
