import type { ReactElement } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { useSignedInUser } from '@/contexts/SessionContext';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import type { BabyDraft } from '@/domain/babies/babyDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { removeDuplicates } from '@/utils/collections';
import { getAllergenLabel } from '@/utils/labels';

interface KnownAllergiesFieldProps {
  form: DraftForm<BabyDraft>;
}

export function KnownAllergiesField({ form }: KnownAllergiesFieldProps): ReactElement {
  const { role } = useSignedInUser();
  const allergenIds = removeDuplicates([...ALLERGEN_IDS, ...form.initialDraft.knownAllergenIds]);
  const lockedAllergenIds = role === 'owner' ? [] : form.initialDraft.knownAllergenIds;
  const hint =
    lockedAllergenIds.length > 0
      ? 'You can add an allergy. Only the family’s owner can remove one.'
      : 'We’ll keep these out of suggestions and recipes.';

  return (
    <FormField label="Known allergies" hint={hint}>
      <CheckboxChips
        label="Known allergies"
        options={allergenIds.map((value) => ({ value, label: getAllergenLabel(value) }))}
        values={form.draft.knownAllergenIds}
        lockedValues={lockedAllergenIds}
        onChange={(knownAllergenIds) => form.update({ knownAllergenIds })}
      />
    </FormField>
  );
}
