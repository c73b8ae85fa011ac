import { listFoodIds } from '../computedFields.js';
import type { RecipeInput } from '../schemas.js';
import { STAGES, type Stage } from '../vocabulary.js';
import { listIssues, type FieldIssue } from './issues.js';
import { checkText, createLinkScope, isDish, isMixture, listStems } from './linkedFoods.js';
import type { Mention } from './mentions.js';
import { listFoods, type RuleContext } from './ruleContext.js';

interface RecipeText {
  path: string;
  /** Names the field in a message. */
  label: string;
  text: string;
  /** The earliest stage at which a parent follows it. */
  stage: Stage;
}

export function listRecipeTexts(recipe: RecipeInput): RecipeText[] {
  const { stage } = recipe;
  return [
    { path: 'title', label: 'the title', text: recipe.title, stage },
    ...recipe.steps.map((text, index) => ({
      path: `steps.${index}`,
      label: `step ${index + 1}`,
      text,
      stage,
    })),
    ...STAGES.map((noteStage) => ({
      path: `servingNoteByStage.${noteStage}`,
      label: `the stage ${noteStage} serving note`,
      text: recipe.servingNoteByStage[noteStage] ?? '',
      stage: noteStage,
    })),
    { path: 'storageNote', label: 'the storage note', text: recipe.storageNote, stage },
  ];
}

export function findTextIssues(
  context: RuleContext,
  recipe: Pick<RecipeInput, 'title' | 'ingredients'>,
  texts: RecipeText[],
): FieldIssue[] {
  const scope = createLinkScope(context, listFoods(context, listFoodIds(recipe)));
  const titleStems = listStems(recipe.title);
  const isOwnDish = (mention: Mention): boolean =>
    isMixture(mention) ||
    (isDish(scope, mention) && listStems(mention.text).every((stem) => titleStems.includes(stem)));
  const linkAdvice = 'Add it as an ingredient, or use the ingredient’s own name.';
  return texts.flatMap(({ path, text, stage }) =>
    listIssues(path, checkText(scope, text, { stage, isOwnDish, linkAdvice })),
  );
}
