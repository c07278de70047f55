import { createTransport } from 'nodemailer';
import type { Logger } from './logger';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 20_000;

// RFC 5321: no such mailbox, user not local, mailbox name not allowed.
const UNKNOWN_RECIPIENT_RESPONSE_CODES = [550, 551, 553];

export interface SmtpMailerConfig {
  /** `smtps://user:password@host:465`, or `smtp://…:587?requireTLS=true`. */
  url: string;
  from: string;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer({ url, from }: SmtpMailerConfig, logger: Logger): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  // The error's message is discarded: it quotes the server's reply, which names the recipient.
  function handleSmtpError({ code, command, responseCode = 0 }: SmtpError): void {
    if (command === 'RCPT TO' && UNKNOWN_RECIPIENT_RESPONSE_CODES.includes(responseCode)) {
      logger.warn({ responseCode }, 'SMTP server refused the recipient');
      return;
    }
    throw new Error(`SMTP ${command} failed with code ${code} and responseCode ${responseCode}`);
  }

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch(handleSmtpError);
    },
  };
}
