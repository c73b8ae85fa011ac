import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AvoidedFoodList } from '@/components/avoidance/AvoidedFoodList';
import { AvoidFoodSheet } from '@/components/avoidance/AvoidFoodSheet';
import { Icon } from '@/components/ui/display/Icon';
import { Chip } from '@/components/ui/forms/Chip';
import { FormField } from '@/components/ui/forms/FormField';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { BabyFormDraft } from '@/domain/babies/babyDraft';
import {
  applyAvoidanceChanges,
  NOT_AVOIDED,
  type Avoidance,
  type AvoidanceChange,
} from '@/domain/foods/avoidance';
import { formatFoodName } from '@/domain/foods/verdictText';
import { useAvoidanceOptions } from '@/hooks/babies/useAvoidanceOptions';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

const SHORTCUT_FOOD_IDS = ['pork', 'beef'];
const FAMILY_CHOICE: Avoidance = { isAvoided: true, avoidReason: 'family_choice' };

interface AvoidedFoodsFieldProps {
  form: DraftForm<BabyFormDraft>;
  /** Undefined for a baby that is not saved yet. */
  babyId: string | undefined;
}

export function AvoidedFoodsField({ form, babyId }: AvoidedFoodsFieldProps): ReactElement {
  const { avoidanceChanges } = form.draft;
  const openOverlay = useOpenOverlay();
  const { data: options, error } = useAvoidanceOptions(babyId);
  const avoidedFoods = applyAvoidanceChanges(options?.avoidedFoods ?? [], avoidanceChanges);
  const shortcutFoods = SHORTCUT_FOOD_IDS.flatMap((foodId) => options?.catalog.get(foodId) ?? []);

  function addChange(change: AvoidanceChange): void {
    const earlierChange = avoidanceChanges.find(({ food }) => food.id === change.food.id);
    const otherChanges = avoidanceChanges.filter((other) => other !== earlierChange);
    const isStored = options?.avoidedFoods.some(({ food }) => food.id === change.food.id);
    const isUndone = !change.avoidance.isAvoided && !isStored;
    form.update({
      avoidanceChanges: isUndone
        ? otherChanges
        : [...otherChanges, { ...earlierChange, ...change }],
    });
  }

  return (
    <FormField
      label="Other foods to avoid"
      hint="For an allergy, FPIES, an intolerance or by choice."
      error={error ? 'The foods that are already avoided couldn’t be loaded.' : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label="Another food"
          leading={<Icon name="add" size={18} color="link" />}
          onPress={() => openOverlay(<AvoidFoodSheet babyId={babyId} onAdd={addChange} />)}
        />
        {shortcutFoods.map((food) => {
          const isAvoided = avoidedFoods.some((avoided) => avoided.food.id === food.id);
          return (
            <Chip
              key={food.id}
              role="checkbox"
              label={`No ${formatFoodName(food)}`}
              isSelected={isAvoided}
              onPress={() =>
                addChange({ food, avoidance: isAvoided ? NOT_AVOIDED : FAMILY_CHOICE })
              }
            />
          );
        })}
      </View>
      {avoidedFoods.length > 0 && (
        <AvoidedFoodList avoidedFoods={avoidedFoods} onChange={addChange} />
      )}
    </FormField>
  );
}
