import type { ReactElement } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { useSignedInUser } from '@/contexts/SessionContext';
import type { BabyDraft } from '@/domain/babies/babyDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { ALLERGEN_LABELS } from '@/utils/labels';

interface KnownAllergiesFieldProps {
  form: DraftForm<BabyDraft>;
}

export function KnownAllergiesField({ form }: KnownAllergiesFieldProps): ReactElement {
  const { role } = useSignedInUser();
  const lockedAllergenIds = role === 'owner' ? [] : form.initialDraft.knownAllergenIds;
  const hint =
    lockedAllergenIds.length > 0
      ? 'You can add an allergy. Only the family’s owner can remove one.'
      : 'We’ll keep these out of suggestions and recipes.';

  return (
    <FormField label="Known allergies" hint={hint}>
      <CheckboxChips
        label="Known allergies"
        options={createOptions(ALLERGEN_LABELS)}
        values={form.draft.knownAllergenIds}
        lockedValues={lockedAllergenIds}
        onChange={(knownAllergenIds) => form.update({ knownAllergenIds })}
      />
    </FormField>
  );
}
