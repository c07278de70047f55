import { expect, it, onTestFinished } from 'vitest';
import { SmtpInbox, UNDELIVERABLE_DOMAIN } from '../../../../dev/server/mail/SmtpInbox';
import { createLogger } from './logger';
import { createSmtpMailer } from './smtpMailer';

const MAIL = { to: 'vale@example.com', subject: 'Tu código', text: 'Contraseña: ¿cuál?\n' };

async function startMailer() {
  const receivedMails = [];
  const logLines = [];
  const inbox = new SmtpInbox((mail) => receivedMails.push(mail));
  onTestFinished(() => inbox.stop());
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return { mailer: createSmtpMailer(await inbox.start(), logger), inbox, receivedMails, logLines };
}

it('delivers accented text over SMTP', async () => {
  const { mailer, receivedMails } = await startMailer();

  await mailer.sendMail(MAIL);

  expect(receivedMails).toEqual([MAIL]);
});

it('keeps a line break in the subject from starting a header', async () => {
  const { mailer, receivedMails } = await startMailer();

  await mailer.sendMail({ ...MAIL, subject: 'Hola\r\nBcc: other@example.com' });

  expect(receivedMails).toEqual([{ ...MAIL, subject: 'Hola Bcc: other@example.com' }]);
});

it('logs an unknown recipient without the address, and does not ask for a retry', async () => {
  const { mailer, logLines } = await startMailer();

  await mailer.sendMail({ ...MAIL, to: `vale@${UNDELIVERABLE_DOMAIN}` });

  expect(logLines.join('')).toContain('refused the recipient');
  expect(logLines.join('')).not.toContain('vale@');
});

it('rejects when the server is down', async () => {
  const { mailer, inbox } = await startMailer();
  await inbox.stop();

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('SMTP CONN failed');
});
