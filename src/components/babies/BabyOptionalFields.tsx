import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { DateField } from '@/components/ui/forms/DateField';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { EMPTY_BABY_DRAFT, type BabyDraft } from '@/domain/babies/babyDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { useToday } from '@/hooks/ui/useToday';
import { DIET_LABELS, ECZEMA_LABELS } from '@/utils/labels';

const OPTIONAL_FIELDS = ['dueDate', 'eczemaSeverity', 'diet'] as const;

interface BabyOptionalFieldsProps {
  form: DraftForm<BabyDraft>;
}

export function BabyOptionalFields({ form }: BabyOptionalFieldsProps): ReactElement {
  const { draft } = form;
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(
    OPTIONAL_FIELDS.some((field) => draft[field] !== EMPTY_BABY_DRAFT[field]),
  );

  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="add-circle-outline"
        label="Born early, eczema or a diet?"
        className="self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <View>
        <DateField
          label="Due date"
          hint="If your baby came more than 3 weeks early, we’ll go by corrected age."
          value={draft.dueDate}
          defaultDate={draft.birthDate || today}
          onChange={(dueDate) => form.update({ dueDate })}
          error={form.errors.dueDate}
        />
        {draft.dueDate !== null && (
          <Button
            variant="link"
            label="Remove due date"
            className="self-start"
            onPress={() => form.update({ dueDate: null })}
          />
        )}
      </View>
      <FormField label="Eczema" hint="It changes the advice on starting peanut.">
        <SegmentedControl
          label="Eczema"
          options={createOptions(ECZEMA_LABELS)}
          value={draft.eczemaSeverity}
          onChange={(eczemaSeverity) => form.update({ eczemaSeverity })}
        />
      </FormField>
      <FormField
        label="Diet"
        hint={
          draft.diet === 'vegan'
            ? 'Plan a vegan diet with your doctor or a dietitian.'
            : 'Suggestions and recipes will follow it.'
        }
      >
        <RadioChips
          label="Diet"
          options={createOptions(DIET_LABELS)}
          value={draft.diet}
          onChange={(diet) => form.update({ diet })}
        />
      </FormField>
    </>
  );
}
