import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Member } from '../../households/schemas.js';
import { DELETION_TEXT, formatDeletionWarning } from '../../shared/deletionText.js';
import { PublicPage } from '../PublicPage.js';
import { DecisionForm } from './DecisionForm.js';
import { DELETE_HOUSEHOLD_CHOICE, type VerifiedAccount } from './forms.js';

function HouseholdChoices({ successors }: { successors: Member[] }): JSX.Element {
  const choices = [
    ...successors.map(({ userId, displayName, email }) => ({
      value: userId,
      title: `Hand it over to ${displayName ?? email}`,
      detail: DELETION_TEXT.handOverDetail,
    })),
    {
      value: DELETE_HOUSEHOLD_CHOICE,
      title: DELETION_TEXT.deleteHouseholdTitle,
      detail: DELETION_TEXT.deleteHouseholdDetail,
    },
  ];
  return (
    <fieldset>
      <legend>
        <h2>{DELETION_TEXT.choiceLabel}</h2>
      </legend>
      {choices.map(({ value, title, detail }) => (
        <label class="choice">
          <input required type="radio" name="choice" value={value} />
          <span>
            <strong>{title}</strong> {detail}
          </span>
        </label>
      ))}
    </fieldset>
  );
}

function Checklist(): JSX.Element {
  return (
    <section>
      <h2>Before you go</h2>
      <p>
        <strong>{DELETION_TEXT.subscriptionTitle}.</strong> {DELETION_TEXT.subscriptionDetail} Open
        your subscriptions in the{' '}
        <a href="https://apps.apple.com/account/subscriptions" target="_blank">
          App Store
        </a>{' '}
        or on{' '}
        <a href="https://play.google.com/store/account/subscriptions" target="_blank">
          Google Play
        </a>
        .
      </p>
      <p>
        <strong>Still have the app?</strong> Open it once with a connection, so that your family
        gets your latest logs. You can export a copy there too.
      </p>
    </section>
  );
}

interface ReviewPageProps {
  account: VerifiedAccount;
  hasHouseholdChanged?: boolean;
}

export function ReviewPage({ account, hasHouseholdChanged }: ReviewPageProps): JSX.Element {
  const { user, successors } = account;
  const needsChoice = successors.length > 0;
  return (
    <PublicPage title="Delete your account">
      {hasHouseholdChanged && (
        <p class="notice" role="alert">
          <strong>Your family just changed</strong> {DELETION_TEXT.changedHouseholdDetail}
        </p>
      )}
      <p>
        <strong>{user.email}</strong>
      </p>
      <p>
        {needsChoice ? DELETION_TEXT.choiceIntroduction : formatDeletionWarning(user.role, false)}
      </p>
      <DecisionForm account={account} step="review" submitLabel="Delete my account">
        {needsChoice && <HouseholdChoices successors={successors} />}
        <Checklist />
      </DecisionForm>
    </PublicPage>
  );
}
