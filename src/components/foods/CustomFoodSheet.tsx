import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { validateCustomFoodDraft, type CustomFoodDraft } from '@/domain/foods/customFood';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { useMealActions } from '@/hooks/logging/useMealActions';
import { ALLERGEN_LABELS, FOOD_GROUP_LABELS } from '@/utils/labels';

interface CustomFoodSheetProps {
  /** Its allergens are locked, because removing one could end a pause. */
  initialDraft: CustomFoodDraft;
  saveLabel: string;
  onSaved?: (foodId: string) => void;
}

export function CustomFoodSheet({
  initialDraft,
  saveLabel,
  onSaved,
}: CustomFoodSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { saveCustomFood } = useMealActions();
  const { draft, update, hasChanges } = useDraftForm(initialDraft, validateCustomFoodDraft);

  const saveFood = useAsyncAction(async () => {
    const foodId = await saveCustomFood(draft);
    close();
    onSaved?.(foodId);
  });

  return (
    <Sheet
      title={`About “${draft.name}”`}
      hasUnsavedChanges={hasChanges}
      footer={<Button label={saveLabel} isLoading={saveFood.isRunning} onPress={saveFood.run} />}
    >
      <FormField label="Food group">
        <RadioChips
          label="Food group"
          options={createOptions(FOOD_GROUP_LABELS)}
          value={draft.group}
          onChange={(group) => update({ group })}
        />
      </FormField>
      <FormField
        label="Allergens on the label"
        hint="Choose all that it contains, so a reaction pauses the right ones."
      >
        <CheckboxChips
          label="Allergens on the label"
          options={createOptions(ALLERGEN_LABELS)}
          values={draft.allergenIds}
          lockedValues={initialDraft.allergenIds}
          onChange={(allergenIds) => update({ allergenIds })}
        />
      </FormField>
    </Sheet>
  );
}
