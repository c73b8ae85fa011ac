import { STAGE_LABELS } from '../../../content/labels.js';
import { STAGES } from '../../../content/vocabulary.js';
import { createTermReplacer } from '../../../shared/substitutionTerms.js';
import type { ItemDrafts } from '../definition.js';

export type RecipeDraft = ItemDrafts['recipes'];
export type SubstitutionDraft = RecipeDraft['substitutions'][number];

export function listServingNotes({ servingNoteByStage }: RecipeDraft): string[] {
  return STAGES.flatMap((stage) => {
    const note = servingNoteByStage[stage];
    return note ? `${STAGE_LABELS[stage]}: ${note}` : [];
  });
}

/** Returns the extra step, and each title, step and note that the app rewords for the substitute. */
export function listVariantLines(recipe: RecipeDraft, substitution: SubstitutionDraft): string[] {
  const lines = [recipe.title, ...recipe.steps, ...listServingNotes(recipe), recipe.storageNote];
  const rewordedLines = substitution.replacedTerm
    ? lines.map(createTermReplacer([substitution])).filter((line, index) => line !== lines[index])
    : [];
  return substitution.extraStep ? [substitution.extraStep, ...rewordedLines] : rewordedLines;
}
