import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { FormField } from '@/components/ui/forms/FormField';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import type { Catalog } from '@/domain/foods/catalog';
import { listOriginalMealLogs, type MealDraft } from '@/domain/logging/mealDraft';
import {
  createReactionDraft,
  EMPTY_REACTION_DRAFT,
  getSeverity,
  hasReactionDetails,
} from '@/domain/reactions/reactionDraft';
import { readReaction } from '@/domain/reactions/reactionRecord';
import { getSeverityFloor, hasReaction, isReactionAtLeast } from '@/domain/reactions/reactions';
import { useAuthorName } from '@/hooks/caregivers/useAuthorName';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { REACTION_LABELS } from '@/utils/labels';
import { DoctorDisclaimer } from './DoctorDisclaimer';
import { ReactionBabyField } from './ReactionBabyField';
import { ReactionDetailFields } from './ReactionDetailFields';
import { ReactionPhotoField } from './ReactionPhotoField';
import { SuspectsField } from './SuspectsField';
import { SymptomPicker } from './SymptomPicker';

const REACTION_OPTIONS = createOptions(REACTION_LABELS);
const REACTIONS = REACTION_OPTIONS.map((option) => option.value);

const FLOOR_NOTICES = {
  mild: {
    tone: 'blue',
    title: 'This counts as at least mild',
    message: 'Stop the food, and check with your doctor before offering it again.',
  },
  moderate: {
    tone: 'yellow',
    title: 'This counts as at least moderate',
    message: 'Stop the food, stay close and call your doctor today.',
  },
  severe: {
    tone: 'red',
    title: 'This counts as severe',
    message: 'One serious sign, or signs in two parts of the body, can be an emergency.',
  },
} as const;

interface ReactionEditorProps {
  form: DraftForm<MealDraft>;
  catalog: Catalog;
  label: string;
  /** Shows the symptoms before a severity is chosen. */
  isInitiallyExpanded?: boolean;
}

/** The sheet that shows this editor needs ReactionFormFooter for the emergency call. */
export function ReactionEditor({
  form,
  catalog,
  label,
  isInitiallyExpanded = false,
}: ReactionEditorProps): ReactElement {
  const { draft, initialDraft, errors, update } = form;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const getAuthorName = useAuthorName();
  const originalLogs = listOriginalMealLogs(draft);
  const reporterName = getAuthorName(readReaction(originalLogs).reportedByUserId);
  const floor = getSeverityFloor(draft.symptoms);
  const hasEntries = hasReaction(draft) || hasReactionDetails(draft);

  function changeSymptoms(symptoms: MealDraft['symptoms']): void {
    setIsExpanded(true);
    update({ symptoms });
  }

  function removeReaction(): void {
    setIsExpanded(false);
    update(EMPTY_REACTION_DRAFT);
  }

  return (
    <View className="gap-4">
      <FormField
        label={label}
        hint={reporterName === null ? undefined : `Reported by ${reporterName}`}
        error={errors.reaction}
      >
        <SegmentedControl
          label={label}
          options={REACTION_OPTIONS}
          value={getSeverity(draft)}
          disabledValues={REACTIONS.filter((option) => !isReactionAtLeast(option, floor))}
          onChange={(reaction) => update({ reaction })}
        />
      </FormField>
      {hasReaction(initialDraft) && !hasEntries && (
        <Notice tone="yellow" title="Saving removes this reaction" message="The meal stays logged.">
          <Button
            variant="link"
            icon="arrow-undo"
            label="Keep the reaction"
            className="self-start"
            onPress={() => update(createReactionDraft(originalLogs))}
          />
        </Notice>
      )}
      {isExpanded || hasEntries ? (
        <>
          <ReactionBabyField form={form} />
          <FormField label="What did you notice?">
            <SymptomPicker values={draft.symptoms} onChange={changeSymptoms} />
          </FormField>
          {floor !== 'none' && <Notice {...FLOOR_NOTICES[floor]} />}
          {hasEntries && (
            <>
              <SuspectsField form={form} catalog={catalog} />
              <ReactionDetailFields form={form} />
              <ReactionPhotoField form={form} />
              <Button
                variant="destructiveLink"
                icon="trash-outline"
                label="Remove this reaction"
                className="-my-1"
                onPress={removeReaction}
              />
            </>
          )}
          <DoctorDisclaimer />
        </>
      ) : (
        <Button
          variant="link"
          icon="eye-outline"
          label="Not sure? Pick what you noticed"
          className="-mb-2 -mt-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
