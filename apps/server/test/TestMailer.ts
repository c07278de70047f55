/** Keeps the mail that the server sends. Mail is sent by jobs, so call `runJobs` first. */
export class TestMailer {
  isAvailable = true;
  private readonly sentMails = [];

  async sendMail(mail) {
    if (!this.isAvailable) {
      throw new Error('The test mailer is unavailable');
    }
    this.sentMails.push(mail);
  }

  /** Returns the `{to, subject, text}` of each mail to `address`, oldest first. */
  getMailsTo(address) {
    return this.sentMails.filter((mail) => mail.to === address);
  }
}
