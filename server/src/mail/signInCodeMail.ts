import { renderMail } from './layout.js';
import type { Mail } from './mailer.js';

/** A code issued for one purpose is never valid for another. */
export type SignInPurpose = 'parent' | 'staff' | 'deletion';

type PurposeText = Record<'heading' | 'introduction' | 'footer', string>;

function buildSignInText(destination: string): PurposeText {
  return {
    heading: 'Your sign-in code',
    introduction: `Enter this code to sign in to ${destination}.`,
    footer: 'Didn’t ask for a code? You can ignore this email. No one can sign in without it.',
  };
}

const TEXTS_BY_PURPOSE: Record<SignInPurpose, PurposeText> = {
  parent: buildSignInText('the Spoonlet app'),
  staff: buildSignInText('the Spoonlet editor site'),
  deletion: {
    heading: 'Your account deletion code',
    introduction: 'Enter this code to go on with deleting your Spoonlet account.',
    footer: 'Didn’t ask for a code? You can ignore this email. Nothing is deleted without it.',
  },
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
    ...TEXTS_BY_PURPOSE[options.purpose],
    highlight: { kind: 'code', text: options.code },
    details: `It works once, for the next ${options.lifetimeMinutes} minutes. Please don’t share it.`,
  });
}
