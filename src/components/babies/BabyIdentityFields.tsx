import type { ReactElement } from 'react';
import { Columns } from '@/components/ui/layout/Columns';
import { DateField } from '@/components/ui/forms/DateField';
import { TextField } from '@/components/ui/forms/TextField';
import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import type { BabyDraft } from '@/domain/babies/babyDraft';
import { addCalendarMonths } from '@/utils/dates';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { useToday } from '@/hooks/ui/useToday';

/** In a narrower window, half a row is too short for a date. */
const MIN_TWO_FIELD_WIDTH = 360;

interface BabyIdentityFieldsProps {
  form: DraftForm<BabyDraft>;
}

export function BabyIdentityFields({ form }: BabyIdentityFieldsProps): ReactElement {
  const today = useToday();

  return (
    <Columns minWidth={MIN_TWO_FIELD_WIDTH}>
      <TextField
        label="Name"
        placeholder="First name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={form.draft.name}
        onChangeText={(name) => form.update({ name })}
        error={form.errors.name}
      />
      <DateField
        label="Birth date"
        value={form.draft.birthDate || null}
        defaultDate={addCalendarMonths(today, -SOLIDS_START_MONTHS)}
        maximumDate={today}
        onChange={(birthDate) => form.update({ birthDate })}
        error={form.errors.birthDate}
      />
    </Columns>
  );
}
