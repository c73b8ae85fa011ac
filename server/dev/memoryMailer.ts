import type { Mail, Mailer } from '../src/mail/mailer.js';

/** Keeps mails in memory instead of delivering them. */
export class MemoryMailer implements Mailer {
  readonly #mails: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.#mails.push(mail);
    return Promise.resolve();
  }

  listMails(email: string): Mail[] {
    return this.#mails.filter((mail) => mail.to === email);
  }

  findLatestCode(email: string): string | undefined {
    return this.listMails(email)
      .map((mail) => mail.text.match(/^\d{6}$/m)?.[0])
      .findLast((code) => code !== undefined);
  }
}
