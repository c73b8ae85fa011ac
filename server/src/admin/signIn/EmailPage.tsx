import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../components/Icon.js';
import { PublicLayout } from '../components/PublicLayout.js';
import { Control } from '../forms/controls/Control.js';
import type { FormState } from '../forms/controls/controlProps.js';
import type { Field } from '../forms/fields.js';
import { SIGN_IN_PATH } from './sessionCookie.js';

const EMAIL_FIELD: Field = {
  kind: 'text',
  label: 'Work email',
  inputMode: 'email',
  autocomplete: 'email',
  autofocus: true,
};

interface EmailPageProps {
  form: FormState;
}

export function EmailPage({ form }: EmailPageProps): JSX.Element {
  return (
    <PublicLayout
      title="Sign in"
      introduction="Write, review and publish what parents read."
      pictureIds={['avocado', 'strawberry', 'broccoli', 'banana']}
    >
      <form class="stack" method="post" action={SIGN_IN_PATH}>
        <Control path="email" field={EMAIL_FIELD} form={form} />
        <button class="button primary">
          <Icon name="mail-outline" />
          Email me a code
        </button>
      </form>
    </PublicLayout>
  );
}
