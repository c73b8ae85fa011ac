import { ApiError } from '../http/errors.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail is not accepted. The error is logged, so it must hold no address. */
  send(mail: Mail): Promise<void>;
}

/** Sends a mail during a request, and reports a failure as `mail_unavailable`. */
export async function sendMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message', { cause });
  }
}
