import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { DELETION_PATH, type VerifiedAccount } from './forms.js';

interface DecisionFormProps {
  account: VerifiedAccount;
  step: 'review' | 'confirm';
  submitLabel: string;
  children: Child;
}

export function DecisionForm({
  account,
  step,
  submitLabel,
  children,
}: DecisionFormProps): JSX.Element {
  return (
    <form method="post" action={`${DELETION_PATH}/${step}`}>
      <input type="hidden" name="token" value={account.token} />
      <input type="hidden" name="confirmedRole" value={account.user.role} />
      {children}
      <button class="destructive">{submitLabel}</button>
      <button class="link" formaction={`${DELETION_PATH}/cancel`} formnovalidate>
        Keep my account
      </button>
    </form>
  );
}
