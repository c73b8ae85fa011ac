import type { JSX } from 'hono/jsx/jsx-runtime';
import { PublicPage } from '../PublicPage.js';
import { DELETION_PATH } from './forms.js';
import { TextField } from './TextField.js';

interface EmailPageProps {
  email?: string;
  error?: string;
}

export function EmailPage({ email, error }: EmailPageProps): JSX.Element {
  return (
    <PublicPage title="Delete your account">
      <p>
        You don’t need the app for this. We’ll email you a code, then show what would be erased
        before you decide.
      </p>
      <form method="post" action={DELETION_PATH}>
        <TextField
          name="email"
          label="The email you sign in with"
          inputMode="email"
          autocomplete="email"
          value={email}
          error={error}
        />
        <button>Email me a code</button>
      </form>
      <section>
        <h2>What is erased</h2>
        <p>
          Your account, favorites, questions and store receipts are erased right away. So are your
          babies and their records and photos, unless another caregiver keeps the family.
        </p>
      </section>
      <section>
        <h2>What remains</h2>
        <p>
          Erased data can stay in our backups for up to 30 days. We keep a note of the deletion,
          with no name or email address, so that your phones erase their copy. The{' '}
          <a href="/privacy">privacy page</a> has the details.
        </p>
      </section>
    </PublicPage>
  );
}
