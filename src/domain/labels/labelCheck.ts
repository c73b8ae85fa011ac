import { removeNegatedTokens } from '@shared/phraseNegations';
import type { AllergenId, LabelTerm } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';
import type { LabelIndex } from './labelIndex';
import { listIngredients, listPossibleMeats, type LabelIngredient } from './labelIngredients';
import { listMentions, type Mention } from './labelMentions';
import { tokenizeLabel } from './labelTokens';

export const MAX_LABEL_LENGTH = 5000;
const MAX_NAME_WORD_COUNT = 3;

export type LabelFindings = {
  ingredients: LabelIngredient[];
  allergenIds: AllergenId[];
  /** What the "may contain" statements name. */
  precautionaryIngredients: LabelIngredient[];
  /** The allergens of those statements, and the possible ones of `ingredients`. */
  precautionaryAllergenIds: AllergenId[];
  unknownWords: string[];
  hasSalt: boolean;
  hasSugar: boolean;
  hasHoney: boolean;
};

/** Only a checked label has findings, so that no other outcome can pass for a clean label. */
export type LabelCheck =
  { status: 'tooLong' | 'termsMissing' | 'empty' } | ({ status: 'checked' } & LabelFindings);

/** Tells a list of ingredients from the name of one food. */
export function isIngredientList(text: string): boolean {
  return (
    /[,;:.(\n]/.test(text) ||
    text.split(/\s+/, MAX_NAME_WORD_COUNT + 1).length > MAX_NAME_WORD_COUNT
  );
}

/** Reads an ingredient list in linear time. `index` is null until the terms are downloaded. */
export function checkLabel(index: LabelIndex | null, text: string): LabelCheck {
  if (text.length > MAX_LABEL_LENGTH) return { status: 'tooLong' };
  if (!index) return { status: 'termsMissing' };
  const allTokens = tokenizeLabel(index, text);
  if (!allTokens.some((token) => 'text' in token)) return { status: 'empty' };

  const tokens = removeNegatedTokens(allTokens);
  const mentions = listMentions(tokens);
  const declaredMentions = mentions.filter(({ isPrecautionary }) => !isPrecautionary);
  const ingredients = listIngredients(declaredMentions);
  const precautionaryIngredients = listIngredients([
    ...mentions.filter(({ isPrecautionary }) => isPrecautionary),
    ...mentions.flatMap((mention) => listPossibleMeats(index, mention)),
  ]);
  const allergenIds = sortAllergenIds(ingredients.flatMap((ingredient) => ingredient.allergenIds));
  const precautionaryAllergenIds = sortAllergenIds([
    ...precautionaryIngredients.flatMap((ingredient) => ingredient.allergenIds),
    ...[...ingredients, ...precautionaryIngredients].flatMap(
      (ingredient) => ingredient.possibleAllergenIds,
    ),
  ]);

  return {
    status: 'checked',
    ingredients,
    allergenIds,
    precautionaryIngredients,
    // "May contain nuts" beside almonds still warns of the other species.
    precautionaryAllergenIds: precautionaryAllergenIds.filter(
      (id) => !allergenIds.includes(id) || isMultiSpeciesAllergen(id),
    ),
    unknownWords: removeDuplicates(
      tokens.flatMap((token) => (token.kind === 'unknown' ? token.text : [])),
    ),
    hasSalt: hasGroup(declaredMentions, 'salt'),
    hasSugar: hasGroup(declaredMentions, 'sugar'),
    hasHoney: hasGroup(mentions, 'honey'),
  };
}

function sortAllergenIds(allergenIds: AllergenId[]): AllergenId[] {
  return ALLERGEN_IDS.filter((allergenId) => allergenIds.includes(allergenId));
}

function hasGroup(mentions: Mention[], group: LabelTerm['group']): boolean {
  return mentions.some(({ entry }) => entry.group === group);
}
