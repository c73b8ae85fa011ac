import { daysInWeek } from 'date-fns/constants';
import type { AvoidanceChange } from '@/domain/foods/avoidance';
import type { AllergenId, Baby } from '@/lib/types';
import { getChangedFields, removeDuplicates } from '@/utils/collections';
import { countCharacters, sanitizeText } from '@/utils/text';
import { MAX_AGE_MONTHS } from './age';
import { addCalendarMonths, countDaysBetween, isIsoDate, type IsoDate } from '@/utils/dates';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';

const MAX_BABY_NAME_LENGTH = 30;
const MAX_PRETERM_WEEKS = 20;
const MAX_POST_TERM_WEEKS = 4;

/** The values of the baby form. `birthDate` is empty until a date is chosen. */
export type BabyDraft = Omit<
  Baby,
  'id' | 'createdByUserId' | 'createdAt' | 'updatedAt' | 'deleted'
>;

export type BabyFormDraft = BabyDraft & { avoidanceChanges: AvoidanceChange[] };

export const EMPTY_BABY_DRAFT: BabyDraft = {
  name: '',
  birthDate: '',
  dueDate: null,
  feedingStyle: 'mix',
  foodSource: 'mix',
  knownAllergenIds: [],
  eczemaSeverity: 'none',
  diet: 'omnivore',
};

/** With `savedBaby`, an unchanged birth date is exempt from the limits that depend on `today`. */
export function validateBabyDraft(
  draft: BabyDraft,
  today: IsoDate,
  savedBaby?: Baby,
): FieldErrors<BabyDraft> {
  const isBirthDateUnchanged = draft.birthDate === savedBaby?.birthDate;
  return collectFieldErrors<BabyDraft>({
    name: validateName(sanitizeText(draft.name)),
    birthDate: isBirthDateUnchanged ? undefined : validateBirthDate(draft.birthDate, today),
    dueDate: validateDueDate(draft),
  });
}

export function getRemovedAllergenIds(savedBaby: Baby, draft: BabyDraft): AllergenId[] {
  return savedBaby.knownAllergenIds.filter((id) => !draft.knownAllergenIds.includes(id));
}

export function buildBaby(
  identity: Pick<Baby, 'id' | 'createdByUserId'>,
  draft: BabyDraft,
  now: Date,
): Baby {
  const createdAt = now.toISOString();
  return {
    ...draft,
    ...identity,
    name: sanitizeText(draft.name),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

/**
 * Applies only what the form changed from `originalBaby`, so an allergy that was pulled while the
 * form was open survives.
 */
export function applyBabyEdit(
  storedBaby: Baby,
  originalBaby: Baby,
  draft: BabyDraft,
  now: Date,
): Baby {
  const removedAllergenIds = getRemovedAllergenIds(originalBaby, draft);
  const allergenIds = removeDuplicates([...storedBaby.knownAllergenIds, ...draft.knownAllergenIds]);
  return {
    ...storedBaby,
    ...getChangedFields<BabyDraft>(originalBaby, { ...draft, name: sanitizeText(draft.name) }),
    knownAllergenIds: allergenIds.filter((id) => !removedAllergenIds.includes(id)),
    updatedAt: now.toISOString(),
  };
}

function validateName(name: string): string | undefined {
  if (name === '') return 'Enter your baby’s name.';
  if (countCharacters(name) > MAX_BABY_NAME_LENGTH) {
    return `Name can have up to ${MAX_BABY_NAME_LENGTH} characters.`;
  }
  return undefined;
}

function validateBirthDate(birthDate: IsoDate, today: IsoDate): string | undefined {
  if (!isIsoDate(birthDate)) return 'Choose a birth date.';
  if (birthDate > today) return 'Birth date can’t be in the future.';
  if (addCalendarMonths(birthDate, MAX_AGE_MONTHS) < today) {
    return `Birth date must be within the last ${MAX_AGE_MONTHS} months.`;
  }
  return undefined;
}

function validateDueDate({ birthDate, dueDate }: BabyDraft): string | undefined {
  if (dueDate === null || !isIsoDate(birthDate)) return undefined;
  if (!isIsoDate(dueDate)) return 'Choose a due date, or leave it empty.';
  const pretermWeeks = countDaysBetween(birthDate, dueDate) / daysInWeek;
  if (pretermWeeks > MAX_PRETERM_WEEKS) {
    return `Due date can be up to ${MAX_PRETERM_WEEKS} weeks after the birth date.`;
  }
  if (pretermWeeks < -MAX_POST_TERM_WEEKS) {
    return `Due date can be up to ${MAX_POST_TERM_WEEKS} weeks before the birth date.`;
  }
  return undefined;
}
