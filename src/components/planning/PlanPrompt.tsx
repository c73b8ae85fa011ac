import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadinessCard } from '@/components/babies/ReadinessCard';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { PlanPreferences } from '@/domain/planning/planSettings';
import type { PlanPrecondition } from '@/domain/planning/schedule';
import { useSavePlanSettings } from '@/hooks/planning/usePlanOverview';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { openAlreadyTried } from '@/lib/navigation';
import { useFillPlan } from './useFillPlan';

interface PlanPromptProps {
  precondition: PlanPrecondition | null;
}

/** Offers to plan the week, or asks what the planner must know first. */
export function PlanPrompt({ precondition }: PlanPromptProps): ReactElement {
  const { id, name } = useActiveBaby();
  const savePlanSettings = useSavePlanSettings(id);
  const fillPlan = useFillPlan(id);
  const saveAnswer = useAsyncAction(async (answer: Partial<PlanPreferences>) => {
    await savePlanSettings(answer);
    await fillPlan.run();
  });

  switch (precondition) {
    case 'too_young':
      return (
        <EmptyState
          pictureId="baby_bottle"
          tone="blue"
          title="No meals to plan yet"
          message={`Breast milk or formula is all that ${name} needs for now. Solids usually begin at about 6 months.`}
        />
      );
    case 'confirm_readiness':
      return (
        <EmptyState
          pictureId="bowl_with_spoon"
          title={`Is ${name} ready?`}
          message="Before 6 months, the plan has one small purée a day."
        >
          <View className="gap-3 self-stretch">
            <ReadinessCard />
            <Button
              label="I see all three. Plan my week"
              isLoading={saveAnswer.isRunning}
              onPress={() => saveAnswer.run({ isReadinessConfirmed: true })}
            />
          </View>
        </EmptyState>
      );
    case 'report_tried_foods':
      return (
        <EmptyState
          pictureId="clipboard"
          tone="green"
          title={`What has ${name} tried?`}
          message="The plan builds on familiar foods, and adds new ones a few at a time."
        >
          <Button label="Pick the foods" onPress={openAlreadyTried} />
          <Button
            variant="link"
            label="Nothing yet. Plan my week"
            isLoading={saveAnswer.isRunning}
            onPress={() => saveAnswer.run({ isNewToSolids: true })}
          />
        </EmptyState>
      );
    case null:
      return (
        <EmptyState
          pictureId="calendar"
          title="A week of meals in one tap"
          message={`Made from what ${name} likes and can have, with a shopping list. You can change any meal.`}
        >
          <Button label="Plan my week" isLoading={fillPlan.isRunning} onPress={fillPlan.run} />
        </EmptyState>
      );
  }
}
