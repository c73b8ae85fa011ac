import type { Mail } from '../src/mail/mailer.js';
import { MemoryMailer } from './memoryMailer.js';

/** Also prints each mail's subject, which holds the code of a sign-in mail. */
export class ConsoleMailer extends MemoryMailer {
  override send(mail: Mail): Promise<void> {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    return super.send(mail);
  }
}
