import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/display/Icon';
import { AppText } from '@/components/ui/display/AppText';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { TextField } from '@/components/ui/forms/TextField';
import { ExpandableRow } from '@/components/ui/layout/ExpandableRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getMealTime } from '@/domain/logging/mealTime';
import { getNoteLimit } from '@/domain/logging/notes';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { formatMinutes } from '@/utils/formatMinutes';
import { TREATMENT_LABELS } from '@/domain/reactions/treatments';
import { OnsetPicker } from './OnsetPicker';
import { formatReactionDuration, formatOnset, formatTreatments } from './reactionText';

const DURATION_OPTIONS = [
  { value: null, label: 'Not sure yet' },
  ...[5, 15, 30, 60, 120, 240, 480, 1440, 2880, 4320].map((value) => ({
    value,
    label: formatMinutes(value),
  })),
];

interface DetailRow {
  field: keyof MealDraft;
  icon: IconName;
  title: string;
  /** Empty while nothing is recorded. */
  summary: string;
  content: ReactNode;
}

function listDetailRows({ draft, initialDraft, update }: DraftForm<MealDraft>): DetailRow[] {
  const mealTime = getMealTime(draft, new Date());
  return [
    {
      field: 'onset',
      icon: 'time-outline',
      title: 'When it started',
      summary: draft.onset ? formatOnset(draft.onset, mealTime) : '',
      content: (
        <OnsetPicker
          mealTime={mealTime}
          value={draft.onset}
          onChange={(onset) => update({ onset })}
        />
      ),
    },
    {
      field: 'durationMinutes',
      icon: 'hourglass-outline',
      title: 'How long it lasted',
      summary: draft.durationMinutes === null ? '' : formatReactionDuration(draft.durationMinutes),
      content: (
        <RadioChips
          label="How long it lasted"
          options={DURATION_OPTIONS}
          value={draft.durationMinutes}
          onChange={(durationMinutes) => update({ durationMinutes })}
        />
      ),
    },
    {
      field: 'treatments',
      icon: 'medkit-outline',
      title: 'What was given or done',
      summary: formatTreatments(draft.treatments),
      content: (
        <>
          <AppText variant="caption" color="muted">
            Tick only what already happened. This list isn’t advice.
          </AppText>
          <CheckboxChips
            label="What was given or done"
            options={createOptions(TREATMENT_LABELS)}
            values={draft.treatments}
            onChange={(treatments) => update({ treatments })}
          />
        </>
      ),
    },
    {
      field: 'reactionNote',
      icon: 'chatbubble-outline',
      title: 'Reaction note',
      summary: draft.reactionNote.trim(),
      content: (
        <TextField
          multiline
          label="Anything else for the doctor?"
          characterLimit={getNoteLimit(initialDraft.reactionNote)}
          value={draft.reactionNote}
          onChangeText={(reactionNote) => update({ reactionNote })}
        />
      ),
    },
  ];
}

interface ReactionDetailFieldsProps {
  form: DraftForm<MealDraft>;
}

/** What a doctor asks later. One row is open at a time, and none is required. */
export function ReactionDetailFields({ form }: ReactionDetailFieldsProps): ReactElement {
  const [expandedField, setExpandedField] = useState<keyof MealDraft | null>(null);
  const rows = listDetailRows(form);

  return (
    <FormField
      label="For the doctor"
      hint="Optional. You can add these later."
      error={rows.map(({ field }) => form.errors[field]).find(Boolean)}
    >
      <RowGroup>
        {rows.map(({ field, icon, title, summary, content }) => (
          <ExpandableRow
            key={field}
            title={title}
            titleColor={form.errors[field] ? 'red' : 'text'}
            summary={summary || undefined}
            leading={<Icon name={icon} color="muted" />}
            isExpanded={field === expandedField}
            onToggle={() => setExpandedField(field === expandedField ? null : field)}
          >
            {content}
          </ExpandableRow>
        ))}
      </RowGroup>
    </FormField>
  );
}
