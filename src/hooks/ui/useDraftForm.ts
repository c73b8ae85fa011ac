import { useState } from 'react';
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

/** Holds a draft whose rules are pure functions of src/domain. */
export function useDraftForm<Draft extends object>(
  defaultDraft: Draft,
  validateDraft: (draft: Draft) => FieldErrors<Draft>,
): DraftForm<Draft> {
  const [initialDraft] = useState(defaultDraft);
  const [draft, setDraft] = useState(defaultDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  return {
    initialDraft,
    draft,
    errors: isSubmitted ? validateDraft(draft) : {},
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    update: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    async submit(onValid, onInvalid) {
      const errors = validateDraft(draft);
      setIsSubmitted(true);
      if (Object.keys(errors).length === 0) await onValid(draft);
      else onInvalid?.(errors);
    },
  };
}
