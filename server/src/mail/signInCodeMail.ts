import { renderMail } from './layout.js';
import type { Mail } from './mailer.js';

/** A code issued for one purpose is never valid for the other. */
export type SignInPurpose = 'parent' | 'staff';

const DESTINATION_BY_PURPOSE: Record<SignInPurpose, string> = {
  parent: 'the Spoonlet app',
  staff: 'the Spoonlet editor site',
};

interface SignInCodeMailOptions {
  email: string;
  purpose: SignInPurpose;
  code: string;
  lifetimeMinutes: number;
}

export function buildSignInCodeMail(options: SignInCodeMailOptions): Mail {
  return renderMail({
    to: options.email,
    subject: `${options.code} is your Spoonlet code`,
    heading: 'Your sign-in code',
    introduction: `Enter this code to sign in to ${DESTINATION_BY_PURPOSE[options.purpose]}.`,
    highlight: { kind: 'code', text: options.code },
    details: `It works once, for the next ${options.lifetimeMinutes} minutes. Please don’t share it.`,
    footer: 'Didn’t ask for a code? You can ignore this email. No one can sign in without it.',
  });
}
