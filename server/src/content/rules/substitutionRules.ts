import { createTermReplacer } from '../../shared/substitutionTerms.js';
import { replaceIngredients } from '../computedFields.js';
import type { RecipeInput } from '../schemas.js';
import { findIngredientIssues } from './ingredientRules.js';
import { listIssues, prefixPaths, type FieldIssue } from './issues.js';
import { findTextIssues, listRecipeTexts } from './recipeTexts.js';
import type { RuleContext } from './ruleContext.js';

type Substitution = RecipeInput['substitutions'][number];

function checkReplacedFood(
  recipe: RecipeInput,
  { replacedFoodId, foodId }: Substitution,
): string | null {
  if (foodId === replacedFoodId) return 'A food can’t replace itself. Choose another.';
  const rows = recipe.ingredients.filter((row) => row.foodId === replacedFoodId);
  return rows.length === 1 ? null : 'Choose a food that exactly one ingredient is linked to.';
}

function checkReplacedTerm({ steps }: RecipeInput, { replacedTerm }: Substitution): string | null {
  const removeTerm = createTermReplacer([{ replacedTerm, term: '' }]);
  if (steps.some((step) => removeTerm(step) !== step)) return null;
  return `No step says “${replacedTerm}”. Enter the words that the steps use for the replaced food.`;
}

/** Returns each set of `substitutions` that replaces no food twice, starting with the empty set. */
function listCombinations(substitutions: Substitution[]): Substitution[][] {
  return substitutions.reduce<Substitution[][]>(
    (combinations, row) => [
      ...combinations,
      ...combinations
        .filter((rows) => rows.every((other) => other.replacedFoodId !== row.replacedFoodId))
        .map((rows) => [...rows, row]),
    ],
    [[]],
  );
}

/** Reads the recipe as the app shows it with `substitution` and `otherSubstitutions`. */
function findVariantIssues(
  context: RuleContext,
  recipe: RecipeInput,
  substitution: Substitution,
  otherSubstitutions: Substitution[] = [],
): FieldIssue[] {
  const substitutions = [substitution, ...otherSubstitutions];
  const replaceTerm = createTermReplacer(substitutions);
  const variant = {
    title: replaceTerm(recipe.title),
    ingredients: replaceIngredients(recipe.ingredients, substitutions),
  };
  const texts = [
    {
      path: 'extraStep',
      label: 'the extra step',
      text: substitution.extraStep ?? '',
      stage: recipe.stage,
    },
    ...listRecipeTexts(recipe).map((field) => ({ ...field, text: replaceTerm(field.text) })),
  ];
  const [issue] = findTextIssues(context, variant, texts);
  if (!issue) return [];
  const label = texts.find(({ path }) => path === issue.path)?.label;
  const names = ['this substitute', ...otherSubstitutions.map(({ term }) => term)].join(' and ');
  return listIssues(
    issue.path === 'extraStep' ? 'extraStep' : 'replacedTerm',
    `Check ${label} with ${names}. ${issue.message}`,
  );
}

/** A baby with several allergies gets several substitutes at once. */
function findCombinationIssues(context: RuleContext, recipe: RecipeInput): FieldIssue[] {
  return recipe.substitutions.flatMap((substitution, index) => {
    const otherRows = recipe.substitutions.filter(
      ({ replacedFoodId }) => replacedFoodId !== substitution.replacedFoodId,
    );
    const issues = listCombinations(otherRows)
      .slice(1)
      .flatMap((rows) => findVariantIssues(context, recipe, substitution, rows));
    return prefixPaths(`substitutions.${index}`, issues);
  });
}

/** `checksVariants` is false while the recipe's own texts have an issue, which each variant repeats. */
export function findSubstitutionIssues(
  context: RuleContext,
  recipe: RecipeInput,
  { checksVariants }: { checksVariants: boolean },
): FieldIssue[] {
  const singleIssues = recipe.substitutions.flatMap((substitution, index) => {
    const rowIssues = [
      ...listIssues('replacedFoodId', checkReplacedFood(recipe, substitution)),
      ...findIngredientIssues(context, substitution, recipe.stage),
      ...listIssues('replacedTerm', checkReplacedTerm(recipe, substitution)),
    ];
    const issues =
      rowIssues.length === 0 && checksVariants
        ? findVariantIssues(context, recipe, substitution)
        : rowIssues;
    return prefixPaths(`substitutions.${index}`, issues);
  });
  return singleIssues.length === 0 && checksVariants
    ? findCombinationIssues(context, recipe)
    : singleIssues;
}
