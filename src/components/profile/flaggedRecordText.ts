import type { FlaggedRecord } from '@/db/outboxQueries';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import type { ErrorDetails } from '@/lib/apiClient';
import { ALLERGEN_STATE_LABELS, getAllergenLabel, getLabel } from '@/utils/labels';

const REJECTION_REASONS: Partial<Record<ErrorDetails['code'], string>> = {
  owner_required: 'Only the family’s owner can delete this baby or remove a known allergy.',
  baby_deleted: 'This baby was deleted on another phone.',
  baby_not_found: 'This baby’s details need to sync first. Retry once they have.',
  invalid_request: 'One of its details couldn’t be accepted. Check it and save it again.',
  payload_too_large: 'It was too large to send.',
};

export function formatRejection({ error }: FlaggedRecord): string {
  return REJECTION_REASONS[error.code] ?? 'Spoonlet couldn’t accept it this time. Please retry.';
}

export function getFlaggedTitle(
  { type, record, serverRow }: FlaggedRecord,
  catalog: Catalog,
): string {
  switch (type) {
    case 'babies':
      if (!record.deleted) return `${record.name}’s details`;
      return serverRow?.deleted === false ? `Deleting ${serverRow.name}` : 'Deleting a baby';
    case 'contacts':
      return `${record.name}’s phone number`;
    case 'doctorVisits':
      return 'A doctor’s visit';
    case 'customFoods':
      return `Your food “${record.name}”`;
    case 'foodLogs':
      return `${getFood(catalog, record.foodId).name} log${record.deleted ? ', deleted' : ''}`;
    case 'foodStates':
      return `${getFood(catalog, record.foodId).name} status`;
    case 'plannedMeals':
      return record.deleted ? 'Removing a planned meal' : 'A planned meal';
    case 'planSettings':
      return 'The plan’s settings';
    case 'shoppingItems':
      return `${record.text === null ? 'A tick' : `“${record.text}”`} on the shopping list`;
    case 'reactionPhotos':
      return record.deleted ? 'Removing a reaction’s photo' : 'A reaction’s photo';
    case 'progress':
      return `${getAllergenLabel(record.allergenId)}: ${getLabel(ALLERGEN_STATE_LABELS, record.state).toLowerCase()}`;
  }
}

export function formatDiscardWarning({ type, record, serverRow }: FlaggedRecord): string {
  if (type === 'babies') {
    return serverRow
      ? 'This baby’s details, known allergies included, go back to how they were last synced.'
      : 'This baby was never synced, so they will be erased with all their logs.';
  }
  const outcome = serverRow
    ? 'It goes back to how it was last synced.'
    : 'It was never synced, so it will be erased.';
  const hasReaction = type === 'foodLogs' && !record.deleted && record.reaction !== 'none';
  return hasReaction
    ? `${outcome} It records a reaction, so a pause that it caused may end.`
    : outcome;
}
