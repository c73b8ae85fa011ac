import { FPIES_CONDITION_CODE, OTHER_FOOD_CONDITION_CODE } from '../../shared/conditionCodes.js';
import type { AllergenInput, ArticleInput } from '../schemas.js';
import type { ArticleTopic } from '../vocabulary.js';
import { findHoneyIssues } from './honeyRules.js';
import { listIssues, type FieldIssue } from './issues.js';
import type { RuleContext, RuleItem } from './ruleContext.js';

const SAFETY_TOPICS: ArticleTopic[] = ['gagging_choking', 'allergens'];
const SAFETY_WORDS =
  /\b(chok(e[sd]?|ing)|gag(s|ged|ging)?|allerg\w+|reactions?|hives|epinephrine|adrenaline|epipen|fpies|botulism|poisoning|first aid)\b/gi;
/** One of these makes a text an instruction for an emergency. */
const EMERGENCY_WORDS =
  /\b(anaphyla\w+|cpr|heimlich|back blows|(chest|abdominal) thrusts|ambulance|blocked airway|(can[’']t|cannot) breathe|(not|stops?) breathing)\b/i;
/** An article on another subject may mention safety in passing. */
const MAX_SAFETY_WORD_COUNT = 4;

function findSafetyWord({ title, summary, body }: ArticleInput): string | undefined {
  return (
    `${title}\n${summary}`.match(SAFETY_WORDS)?.[0] ??
    EMERGENCY_WORDS.exec(`${title}\n${summary}\n${body}`)?.[0] ??
    body.match(SAFETY_WORDS)?.[MAX_SAFETY_WORD_COUNT]
  );
}

export function findArticleIssues(article: ArticleInput): FieldIssue[] {
  if (!article.premium) return [];
  const rule = 'Articles on choking, allergies and reactions are always free.';
  if (SAFETY_TOPICS.includes(article.topic)) return listIssues('premium', rule);
  const word = findSafetyWord(article);
  if (word === undefined) return [];
  return listIssues(
    'premium',
    `${rule} This one covers “${word}”. Make it free, or move that advice to a free article.`,
  );
}

function checkStepFood(
  context: RuleContext,
  allergen: AllergenInput,
  foodId: string,
): string | null {
  const food = context.foods.get(foodId);
  if (food?.status !== 'published') return 'Choose a published food.';
  if (food.allergenIds.includes(allergen.id) && !food.isLowInAllergenProtein) return null;
  return `${food.name} doesn’t count as a taste of ${allergen.name}. Choose a food that does.`;
}

export function findAllergenIssues(
  context: RuleContext,
  { data: allergen, status }: RuleItem<'allergens'>,
): FieldIssue[] {
  if (status !== 'published')
    return listIssues('status', 'The nine allergens always stay in the app.');
  const hasSummary = context.publishedConditionCodes.includes(allergen.conditionCode);
  const { minAgeMonths, howTo, startAmount, stepAmounts, maintenanceInstructions } = allergen;
  const texts = { howTo, startAmount, stepAmounts, maintenanceInstructions };
  return [
    ...findHoneyIssues(context, minAgeMonths, texts),
    ...listIssues('conditionCode', hasSummary ? null : 'Choose a published health summary.'),
    ...allergen.stepFoodIds.flatMap((foodId, index) =>
      listIssues(`stepFoodIds.${index}`, checkStepFood(context, allergen, foodId)),
    ),
  ];
}

export function findHealthInfoIssues(
  context: RuleContext,
  { data: { id }, status }: RuleItem<'health'>,
): FieldIssue[] {
  if (status === 'published' || !context.publishedConditionCodes.includes(id)) return [];
  if ([FPIES_CONDITION_CODE, OTHER_FOOD_CONDITION_CODE].includes(id)) {
    return listIssues(
      'status',
      'The app opens this summary after a reaction, so it stays published. You can edit its text.',
    );
  }
  const messages = context.allergens
    .filter(({ conditionCode }) => conditionCode === id)
    .map(
      ({ name }) => `The allergen ${name} links to this summary. Choose another one there first.`,
    );
  return listIssues('status', ...messages);
}
