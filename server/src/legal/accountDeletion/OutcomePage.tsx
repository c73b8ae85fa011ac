import type { JSX } from 'hono/jsx/jsx-runtime';
import { DELETION_TEXT } from '../../shared/deletionText.js';
import { PublicPage } from '../PublicPage.js';
import { DELETION_PATH } from './forms.js';

const OUTCOMES = {
  deleted: {
    title: 'Your account is deleted',
    message: `Each phone that is signed in erases its copy the next time Spoonlet connects. ${DELETION_TEXT.subscriptionDetail}`,
    buttonLabel: null,
  },
  kept: {
    title: 'Your account stays',
    message: 'Nothing was deleted. You can close this page.',
    buttonLabel: null,
  },
  noAccount: {
    title: 'No account uses this email',
    message: 'It may be deleted already, or you may have signed in with another address.',
    buttonLabel: 'Try another email',
  },
  expired: {
    title: 'This page has expired',
    message: 'Nothing was deleted. Please ask for a new code.',
    buttonLabel: 'Start again',
  },
  rateLimited: {
    title: 'Too many tries',
    message: 'Codes are paused for up to an hour. Please try again later.',
    buttonLabel: 'Start again',
  },
  mailUnavailable: {
    title: 'The email wasn’t sent',
    message: 'Spoonlet can’t send email right now. Please try again in a few minutes.',
    buttonLabel: 'Start again',
  },
  failed: {
    title: 'Something went wrong',
    message: 'Please try again in a moment.',
    buttonLabel: 'Start again',
  },
};

export type Outcome = keyof typeof OUTCOMES;

export function OutcomePage({ outcome }: { outcome: Outcome }): JSX.Element {
  const { title, message, buttonLabel } = OUTCOMES[outcome];
  return (
    <PublicPage title={title}>
      <p>{message}</p>
      {buttonLabel && (
        <form action={DELETION_PATH}>
          <button>{buttonLabel}</button>
        </form>
      )}
    </PublicPage>
  );
}
