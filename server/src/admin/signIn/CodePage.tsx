import type { JSX } from 'hono/jsx/jsx-runtime';
import { PublicLayout } from '../components/PublicLayout.js';
import { Control } from '../forms/controls/Control.js';
import type { FormState } from '../forms/controls/controlProps.js';
import type { Field } from '../forms/fields.js';
import { getText } from '../forms/formValues.js';
import { SIGN_IN_PATH } from './sessionCookie.js';

const CODE_FIELD: Field = {
  kind: 'text',
  label: '6-digit code',
  inputMode: 'numeric',
  autocomplete: 'one-time-code',
  autofocus: true,
};

interface CodePageProps {
  form: FormState;
}

export function CodePage({ form }: CodePageProps): JSX.Element {
  const email = getText(form.values, 'email');
  return (
    <PublicLayout
      title="Check your email"
      introduction={`We sent a code to ${email}.`}
      pictureIds={['sparkles']}
    >
      <form class="stack" method="post" action={`${SIGN_IN_PATH}/code`}>
        <input type="hidden" name="email" value={email} />
        <Control path="code" field={CODE_FIELD} form={form} />
        <button class="button primary">Sign in</button>
        <div class="cluster">
          <button class="button link" formaction={SIGN_IN_PATH}>
            Send a new code
          </button>
          <a class="button link" href={SIGN_IN_PATH}>
            Use another email
          </a>
        </div>
      </form>
    </PublicLayout>
  );
}
