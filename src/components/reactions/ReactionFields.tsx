import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { FormField } from '@/components/ui/forms/FormField';
import { Notice } from '@/components/ui/feedback/Notice';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import {
  applySeverityFloor,
  getSeverityFloor,
  hasReaction,
  isReactionAtLeast,
  type ReactionValues,
} from '@/domain/reactions/reactions';
import { REACTION_LABELS } from '@/utils/labels';
import { DoctorDisclaimer } from './DoctorDisclaimer';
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

interface ReactionFieldsProps {
  value: ReactionValues;
  /** Receives values that already respect the severity floor. */
  onChange: (value: ReactionValues) => void;
  label?: string;
  error?: string;
  /** Shown above the symptoms, when they are shown. */
  children?: ReactNode;
}

/** The form that shows these fields needs ReactionFormFooter for the emergency call. */
export function ReactionFields({
  value: { reaction, symptoms },
  onChange,
  label = 'Any reaction?',
  error,
  children,
}: ReactionFieldsProps): ReactElement {
  const [areSymptomsRequested, setAreSymptomsRequested] = useState(symptoms.length > 0);
  const floor = getSeverityFloor(symptoms);

  function updateValue(changes: Partial<ReactionValues>): void {
    onChange(applySeverityFloor({ reaction, symptoms, ...changes }));
  }

  return (
    <View>
      <FormField label={label} error={error}>
        <SegmentedControl
          label={label}
          options={REACTION_OPTIONS}
          value={reaction}
          disabledValues={REACTIONS.filter((option) => !isReactionAtLeast(option, floor))}
          onChange={(selectedReaction) => updateValue({ reaction: selectedReaction })}
        />
      </FormField>
      {areSymptomsRequested || hasReaction({ reaction, symptoms }) ? (
        <View className="gap-3 pt-4">
          {children}
          <FormField label="What did you notice?">
            <SymptomPicker
              values={symptoms}
              onChange={(symptomIds) => updateValue({ symptoms: symptomIds })}
            />
          </FormField>
          {floor !== 'none' && <Notice {...FLOOR_NOTICES[floor]} />}
          <DoctorDisclaimer />
        </View>
      ) : (
        <Button
          variant="link"
          icon="eye-outline"
          label="Not sure? Pick what you noticed"
          className="-mb-2 mt-1 self-start"
          onPress={() => setAreSymptomsRequested(true)}
        />
      )}
    </View>
  );
}
