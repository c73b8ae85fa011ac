import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { useOpenVisitSheet } from '@/components/visits/useOpenVisitSheet';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { AllergenAction, AllergenRejection } from '@/domain/allergens/allergenActions';
import { usePerformAllergenAction } from '@/hooks/allergens/useAllergens';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useHasJustChanged } from '@/hooks/ui/useHasJustChanged';
import { showSuccessToast } from '@/lib/toast';
import type { AllergenStep } from '@/services/allergenService';
import { RejectionNotice } from './RejectionNotice';
import { useConfirmAllergenAction } from './useConfirmAllergenAction';

const ACTION_BUTTONS = {
  start: { label: 'Start', icon: 'play' },
  introduce: { label: 'Mark introduced', icon: 'checkmark' },
  pause: { label: 'Pause', variant: 'outline' },
  resume: { label: 'Resume', icon: 'play', variant: 'outline' },
} as const;

const SUCCESS_VERBS: Record<AllergenAction, string> = {
  start: 'started',
  introduce: 'introduced',
  pause: 'paused',
  resume: 'resumed',
};

/** Returns the up-to-date form of `rejection`, or null once its cause has ended. */
function getCurrentRejection(
  step: AllergenStep,
  rejection: AllergenRejection,
): AllergenRejection | null {
  if (rejection.reason === 'wrong_state') return rejection;
  return (
    step.actions.find((check) => check.rejection?.reason === rejection.reason)?.rejection ?? null
  );
}

interface AllergenActionsProps {
  step: AllergenStep;
}

export function AllergenActions({ step }: AllergenActionsProps): ReactNode {
  const { allergen, actions } = step;
  const baby = useActiveBaby();
  const performAction = usePerformAllergenAction(useConfirmAllergenAction(baby.name, allergen));
  const openVisitSheet = useOpenVisitSheet();
  const hasStateJustChanged = useHasJustChanged(step.state);
  const [lastRejection, setLastRejection] = useState<AllergenRejection | null>(null);
  const [lastAction, setLastAction] = useState<AllergenAction | null>(null);
  const rejection = lastRejection && getCurrentRejection(step, lastRejection);

  const submitAction = useAsyncAction(async (action: AllergenAction) => {
    setLastAction(action);
    if (step.pauseCause === 'reaction') return openVisitSheet({ babyId: baby.id });

    const result = await performAction({ babyId: baby.id, allergenId: allergen.id, action });
    setLastRejection(result.status === 'refused' ? result.rejection : null);
    if (result.status === 'done') showSuccessToast(`${allergen.name} ${SUCCESS_VERBS[action]}`);
  });

  if (actions.length === 0) return null;
  return (
    <ActionFooter>
      {rejection && <RejectionNotice rejection={rejection} allergen={allergen} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ action }) => (
          <Button
            key={action}
            {...ACTION_BUTTONS[action]}
            isLoading={submitAction.isRunning && action === lastAction}
            isDisabled={hasStateJustChanged}
            className="max-w-full grow"
            onPress={() => submitAction.run(action)}
          />
        ))}
      </View>
    </ActionFooter>
  );
}
