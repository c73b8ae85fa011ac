import type { JSX } from 'hono/jsx/jsx-runtime';
import { DELETION_TEXT, formatDeletionWarning } from '../../shared/deletionText.js';
import { PublicPage } from '../PublicPage.js';
import { DecisionForm } from './DecisionForm.js';
import type { VerifiedAccount } from './forms.js';

interface ConfirmationPageProps {
  account: VerifiedAccount;
  choice?: string;
}

export function ConfirmationPage({ account, choice }: ConfirmationPageProps): JSX.Element {
  const { user, successors } = account;
  const isHandedOver = successors.some(({ userId }) => userId === choice);
  return (
    <PublicPage title={DELETION_TEXT.confirmationTitle}>
      <p>
        <strong>{user.email}</strong>
      </p>
      <p>{formatDeletionWarning(user.role, isHandedOver)} It can’t be undone.</p>
      <DecisionForm account={account} step="confirm" submitLabel="Delete for good">
        <input type="hidden" name="choice" value={choice} />
      </DecisionForm>
    </PublicPage>
  );
}
