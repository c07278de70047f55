/** A plain-text message to one address. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects only if a retry can succeed. The error holds neither the address nor the text. */
  sendMail(mail: Mail): Promise<void>;
}
