import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import { reportPageError } from '../http/errorHandler.js';
import { PublicLayout } from './components/PublicLayout.js';
import { readEditorFormValues } from './forms/EditorForm.js';
import { RetryPage } from './RetryPage.js';
import { SIGN_IN_PATH } from './signIn/sessionCookie.js';

const UNEXPECTED_ERROR = {
  pictureIds: ['adhesive_bandage'],
  title: 'Something went wrong',
  introduction: 'Go back to the previous page and try again in a moment.',
};

const MAIL_ERROR = {
  pictureIds: ['adhesive_bandage'],
  title: 'The email wasn’t sent',
  introduction: 'Spoonlet can’t send email right now. Please try again in a few minutes.',
};

const ERRORS_BY_STATUS: Record<number, typeof UNEXPECTED_ERROR> = {
  403: {
    pictureIds: ['shield'],
    title: 'That form wasn’t accepted',
    introduction: 'It didn’t come from the editor site, so nothing was changed.',
  },
  404: {
    pictureIds: ['magnifying_glass'],
    title: 'Page not found',
    introduction: 'The link may be mistyped, or what it pointed to is gone.',
  },
  413: {
    pictureIds: ['books'],
    title: 'That’s too much text',
    introduction: 'Go back to the previous page, shorten it and save again.',
  },
  429: {
    pictureIds: ['clock'],
    title: 'Too many tries',
    introduction: 'Signing in is paused for up to an hour. Please try again later.',
  },
  503: {
    pictureIds: ['adhesive_bandage'],
    title: 'Spoonlet isn’t available',
    introduction: 'Its database isn’t answering right now. Please try again in a few minutes.',
  },
};

export function createErrorPageHandler(logger: Logger): ErrorHandler {
  return async (error, c) => {
    const { status, code } = reportPageError(c, error, logger, 'Editor site request failed');
    c.status(status);
    const isSignedOut = status === 401;
    const values = isSignedOut || status >= 500 ? await readEditorFormValues(c.req) : null;
    if (values) return c.render(<RetryPage values={values} isSignedOut={isSignedOut} />);
    if (isSignedOut) return c.redirect(SIGN_IN_PATH, 303);
    const page = code === 'mail_unavailable' ? MAIL_ERROR : ERRORS_BY_STATUS[status];
    return c.render(
      <PublicLayout {...(page ?? UNEXPECTED_ERROR)}>
        <a class="button primary" href="/admin">
          Go to the editor site
        </a>
      </PublicLayout>,
    );
  };
}
