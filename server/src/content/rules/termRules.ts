import { getPhraseKey } from '../../shared/phraseIndex.js';
import { formatAllergens } from '../labels.js';
import type { TermInput } from '../termSchema.js';
import { AGE_FLOORS_BY_FOOD_ID } from './fixedTerms.js';
import { listIssues, type FieldIssue } from './issues.js';
import { listFixedMentions } from './mentions.js';
import { tokenizeProse } from './proseTokens.js';
import type { RuleContext, RuleItem } from './ruleContext.js';
import { listTermLosses } from './termLosses.js';

/** The app matches a phrase only between punctuation marks, so one that holds any never matches. */
const PHRASE_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '’-]*$/u;

/** A phrase has one meaning, and the longest wins, so it could hide the allergen of another term. */
function checkPhrase(context: RuleContext, term: TermInput, phrase: string): string | null {
  if (!PHRASE_PATTERN.test(phrase)) {
    return `Write “${phrase}” as one name, without commas, brackets or other punctuation.`;
  }
  const owner = context.termIndex.phrases.get(getPhraseKey(phrase));
  if (typeof owner === 'object' && owner.id !== term.id) {
    return `“${phrase}” already belongs to the term ${owner.name}.`;
  }
  const missingIds = listFixedMentions(tokenizeProse(context.termIndex, phrase))
    .flatMap(({ allergenIds }) => allergenIds)
    .filter((id) => !term.allergenIds.includes(id));
  if (missingIds.length === 0) return null;
  return `“${phrase}” names an allergen. Tick ${formatAllergens(missingIds)}, or remove this name.`;
}

function checkGroup(term: TermInput): string | null {
  const isHarmless =
    term.foodId === null && [...term.allergenIds, ...term.possibleAllergenIds].length === 0;
  if (term.group !== 'descriptor' || isHarmless) return null;
  return 'A harmless word can’t have an allergen or a linked food.';
}

function checkLinkedFood(context: RuleContext, { id, foodId }: TermInput): string | null {
  const storedFoodId = context.terms.find((term) => term.id === id)?.foodId ?? '';
  if (foodId !== storedFoodId && AGE_FLOORS_BY_FOOD_ID.has(storedFoodId)) {
    return `Keep ${context.foods.get(storedFoodId)?.name}. Labels warn of its minimum age through this link.`;
  }
  if (foodId === null) return null;
  const food = context.foods.get(foodId);
  return food && food.status !== 'draft' ? null : 'Publish this food first, or choose another.';
}

function checkLosses(context: RuleContext, item: RuleItem<'terms'>): string | null {
  const loss = listTermLosses(context, item).find(({ isProtected }) => isProtected);
  if (!loss) return null;
  return `A label that says “${loss.phrase}” must warn of ${loss.warnings.join(', ')}. Keep this term published, with that name, its kind and its allergens.`;
}

export function findTermIssues(context: RuleContext, item: RuleItem<'terms'>): FieldIssue[] {
  const { data: term, status } = item;
  if (status !== 'published') return listIssues('status', checkLosses(context, item));
  const issues = [
    ...listIssues('name', checkPhrase(context, term, term.name)),
    ...listIssues('aliases', ...term.aliases.map((alias) => checkPhrase(context, term, alias))),
    ...listIssues('group', checkGroup(term)),
    ...listIssues('foodId', checkLinkedFood(context, term)),
  ];
  return issues.length > 0 ? issues : listIssues('name', checkLosses(context, item));
}
