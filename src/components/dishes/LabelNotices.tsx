import { Fragment, type ReactElement, type ReactNode } from 'react';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import {
  isRecommendable,
  needsAttention,
  omitUnknownIngredients,
  type Verdict,
} from '@/domain/foods/verdict';
import type { LabelCheck, LabelFindings } from '@/domain/labels/labelCheck';
import { formatCheckScope, formatSaltAndSugarNote } from '@/domain/labels/labelText';

const HONEY_MIN_AGE_MONTHS = 12;

const UNCHECKED_MESSAGES: Partial<Record<LabelCheck['status'], string>> = {
  termsMissing:
    'The ingredient list hasn’t downloaded to this phone yet. Read the package’s allergen statement.',
  empty: 'We found no words in this text.',
};

type BabyVerdict = { profile: FeedingProfile; verdict: Verdict };

/** A verdict has no age limit for honey that a label only may contain. */
function renderOtherFindings(
  { hasHoney }: LabelFindings,
  { profile, verdict }: BabyVerdict,
): ReactNode {
  const { baby, age } = profile;
  const hasAgeReason = verdict.reasons.some(({ type }) => type === 'age');
  if (hasHoney && age.feedingMonths < HONEY_MIN_AGE_MONTHS && !hasAgeReason) {
    return (
      <Notice
        tone="yellow"
        icon="alert-circle"
        title="May contain honey"
        message="Honey can cause botulism before the first birthday."
      />
    );
  }
  if (!isRecommendable(verdict) || needsAttention(verdict)) return null;
  return (
    <Notice
      tone="blue"
      icon="search"
      title={`Nothing found for ${baby.name}`}
      message={formatCheckScope(baby.name)}
    />
  );
}

interface LabelNoticesProps {
  labelCheck: LabelCheck;
  hasText: boolean;
  verdicts: BabyVerdict[];
}

export function LabelNotices({ labelCheck, hasText, verdicts }: LabelNoticesProps): ReactElement {
  const isChecked = labelCheck.status === 'checked';
  const uncheckedMessage = hasText ? UNCHECKED_MESSAGES[labelCheck.status] : undefined;
  const note = isChecked ? formatSaltAndSugarNote(labelCheck) : null;

  return (
    <>
      {uncheckedMessage !== undefined && (
        <Notice tone="yellow" icon="alert-circle" title="Not checked" message={uncheckedMessage} />
      )}
      {verdicts.map(({ profile, verdict }, index) => (
        <Fragment key={profile.baby.id}>
          <VerdictNotice
            verdict={index === verdicts.length - 1 ? verdict : omitUnknownIngredients(verdict)}
            babyName={profile.baby.name}
          />
          {isChecked && renderOtherFindings(labelCheck, { profile, verdict })}
        </Fragment>
      ))}
      {note !== null && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
    </>
  );
}
