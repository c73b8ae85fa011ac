import type { ReactElement } from 'react';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { listAmountOptions, type MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { AMOUNT_LABELS, TEXTURE_LABELS } from '@/utils/labels';

interface ServingFieldsProps {
  form: DraftForm<MealDraft>;
}

export function ServingFields({ form: { draft, update } }: ServingFieldsProps): ReactElement {
  return (
    <FormField label="Texture and amount">
      <SegmentedControl
        label="Texture"
        options={createOptions(TEXTURE_LABELS)}
        value={draft.form}
        onChange={(texture) => update({ form: texture })}
      />
      <SegmentedControl
        label="Amount"
        options={listAmountOptions(draft).map((value) => ({ value, label: AMOUNT_LABELS[value] }))}
        value={draft.amount}
        onChange={(amount) => update({ amount })}
      />
    </FormField>
  );
}
