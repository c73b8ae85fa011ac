import { createTransport } from 'nodemailer';
import type { SmtpConfig } from '../config.js';
import { SECOND_MS } from '../time.js';
import type { Mailer } from './mailer.js';

/** Nodemailer's default timeouts are minutes long, and a request waits for its mail. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: SmtpConfig): Mailer {
  const { host } = new URL(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom }).catch((failure: SmtpFailure) => {
        // The failure's message is omitted, because SMTP replies quote the recipient's address.
        const details = JSON.stringify(failure, ['code', 'command', 'responseCode']);
        throw new Error(`SMTP delivery through ${host} failed: ${details}. Check SMTP_URL.`);
      });
    },
  };
}
