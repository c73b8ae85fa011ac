import type { JSX } from 'hono/jsx/jsx-runtime';
import { PublicLayout } from './components/PublicLayout.js';
import { EditorForm } from './forms/EditorForm.js';
import type { FormValues } from './forms/fields.js';
import { HiddenValues } from './forms/HiddenValues.js';
import { SIGN_IN_PATH } from './signIn/sessionCookie.js';

const SIGNED_OUT = {
  pictureIds: ['clock'],
  title: 'Sign in to save',
  introduction:
    'You were signed out, but this page holds all that you entered. Sign in, then come back to this tab.',
};

const SAVE_FAILED = {
  pictureIds: ['adhesive_bandage'],
  title: 'That wasn’t saved',
  introduction:
    'Something went wrong, but this page holds all that you entered. Try again in a moment.',
};

interface RetryPageProps {
  values: FormValues;
  isSignedOut: boolean;
}

/** Holds a form that could not be handled, to submit it again. It needs no session or database. */
export function RetryPage({ values, isSignedOut }: RetryPageProps): JSX.Element {
  const sentences = [...values.values()].filter((text) => /\S\s+\S/.test(text));
  return (
    <PublicLayout {...(isSignedOut ? SIGNED_OUT : SAVE_FAILED)}>
      <EditorForm>
        <HiddenValues entries={[...values]} />
        {isSignedOut && (
          <a class="button primary" href={SIGN_IN_PATH} target="_blank">
            Sign in, in a new tab
          </a>
        )}
        <button class={isSignedOut ? 'button' : 'button primary'}>Save again</button>
        {sentences.length > 0 && (
          <label>
            <span class="field-label">Your text, to copy</span>
            <textarea rows={4} readonly>
              {sentences.join('\n\n')}
            </textarea>
          </label>
        )}
      </EditorForm>
    </PublicLayout>
  );
}
