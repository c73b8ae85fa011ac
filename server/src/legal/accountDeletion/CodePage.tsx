import type { JSX } from 'hono/jsx/jsx-runtime';
import { CODE_LENGTH } from '../../shared/accountRules.js';
import { PublicPage } from '../PublicPage.js';
import { DELETION_PATH } from './forms.js';
import { TextField } from './TextField.js';

interface CodePageProps {
  email?: string;
  error?: string;
}

export function CodePage({ email, error }: CodePageProps): JSX.Element {
  return (
    <PublicPage title="Check your email">
      <p>
        We sent a code to <strong>{email}</strong>. Nothing is deleted yet.
      </p>
      <form method="post" action={`${DELETION_PATH}/code`}>
        <input type="hidden" name="email" value={email} />
        <TextField
          name="code"
          label={`${CODE_LENGTH}-digit code`}
          inputMode="numeric"
          autocomplete="one-time-code"
          error={error}
        />
        <button>Continue</button>
        <div class="links">
          <button class="link" formaction={DELETION_PATH} formnovalidate>
            Send a new code
          </button>
          <a class="link" href={DELETION_PATH}>
            Use another email
          </a>
        </div>
      </form>
    </PublicPage>
  );
}
