import type { User } from '../user.js';
import { renderMail } from './layout.js';
import type { Mail } from './mailer.js';

interface InvitationMailOptions {
  email: string;
  inviter: User;
  lifetimeDays: number;
}

export function buildInvitationMail({ email, inviter, lifetimeDays }: InvitationMailOptions): Mail {
  const sender = inviter.displayName ? `${inviter.displayName} (${inviter.email})` : inviter.email;
  return renderMail({
    to: email,
    subject: `${inviter.displayName ?? inviter.email} invited you to Spoonlet`,
    heading: 'You’re invited to the table',
    introduction:
      `${sender} would like to share their baby’s meals and allergen timeline with you. ` +
      'To join, open the Spoonlet app and sign in with this address.',
    highlight: { kind: 'email', text: email },
    details: `Joining is free. Your invitation is open for ${lifetimeDays} days.`,
    footer: 'Not expecting this? You can ignore this email. Nothing is shared unless you accept.',
  });
}
