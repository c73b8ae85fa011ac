import { useState } from 'react';
import { hasSameJson } from '@/utils/collections';
import type { FieldErrors } from '@/utils/validation';

export interface DraftForm<Draft> {
  initialDraft: Draft;
  draft: Draft;
  /** Empty until the first submit, and current from then on. */
  errors: FieldErrors<Draft>;
  hasChanges: boolean;
  update: (changes: Partial<Draft>) => void;
  submit: (
    onValid: (draft: Draft) => Promise<void>,
    onInvalid?: (errors: FieldErrors<Draft>) => void,
  ) => Promise<void>;
}

/** Stops at the first difference, so that a keystroke does not serialize a draft's photos. */
function hasChangedField<Draft extends object>(initialDraft: Draft, draft: Draft): boolean {
  for (const field in draft) {
    if (!hasSameJson(draft[field], initialDraft[field])) return true;
  }
  return false;
}

/** Holds a draft whose rules are pure functions of src/domain. */
export function useDraftForm<Draft extends object>(
  defaultDraft: Draft,
  validateDraft: (draft: Draft) => FieldErrors<Draft>,
  recoveredDraft?: Draft,
): DraftForm<Draft> {
  const [initialDraft] = useState(defaultDraft);
  const [draft, setDraft] = useState(recoveredDraft ?? defaultDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  return {
    initialDraft,
    draft,
    errors: isSubmitted ? validateDraft(draft) : {},
    hasChanges: hasChangedField(initialDraft, draft),
    update: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    async submit(onValid, onInvalid) {
      const errors = validateDraft(draft);
      setIsSubmitted(true);
      if (Object.keys(errors).length === 0) await onValid(draft);
      else onInvalid?.(errors);
    },
  };
}
