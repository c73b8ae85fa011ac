import type { Phone } from './phone';

/** Starts and ends on the Advice tab. */
export async function sendQuestion(phone: Phone, text: string): Promise<void> {
  await phone.tapButton(/^Ask a question/);
  await phone.fillField('Your question', text);
  await phone.tapButton('Send question');
}
