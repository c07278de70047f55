import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@cocuyo/server/adapters/mailer';
import type { SmtpMailerConfig } from '@cocuyo/server/adapters/smtpMailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Addresses at this domain are refused, as a real server refuses an unknown mailbox. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\n──── Mail to ${to}\n${subject}\n\n${text.trim()}\n────\n`);
}

/** An SMTP server on the loopback interface that hands each message to `handleMail`. */
export class SmtpInbox {
  private readonly server: SMTPServer;

  constructor(handleMail: (mail: Mail) => void) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo({ address }, _session, callback) {
        const isUnknown = address.endsWith(`@${UNDELIVERABLE_DOMAIN}`);
        callback(isUnknown ? new Error(`<${address}>: no such mailbox`) : null);
      },
      onData(stream, { envelope }, callback) {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        simpleParser(stream).then(({ subject = '', text = '' }) => {
          handleMail({ to, subject, text });
          callback();
        }, callback);
      },
    });
  }

  async start(): Promise<SmtpMailerConfig> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address() as AddressInfo;
    return { url: `smtp://127.0.0.1:${port}`, from: 'Cocuyo <hola@cocuyo.example>' };
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
