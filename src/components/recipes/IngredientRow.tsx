import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Icon } from '@/components/ui/display/Icon';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { LinkedIngredient } from '@/domain/recipes/recipeDetail';
import type { ScaledQuantity } from '@/domain/recipes/recipeScaling';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { openFoodDetail } from '@/lib/navigation';
import { formatVerdictLabel } from '@/domain/foods/verdictText';

const PICTURE_SIZE = 30;

function FoodLink({ food }: { food: FoodSummary }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`How to serve ${food.name}`}
      onPress={() => openFoodDetail(food.id)}
      className="flex-row items-center gap-0.5 self-stretch active:opacity-60"
    >
      <FoodIllustration food={food} size={PICTURE_SIZE} />
      <Icon name="chevron-forward" size={16} color="muted" />
    </Pressable>
  );
}

interface IngredientRowProps {
  ingredient: LinkedIngredient;
  quantity: ScaledQuantity;
}

export function IngredientRow({ ingredient, quantity }: IngredientRowProps): ReactElement {
  const { name, food } = ingredient;
  const verdict = ingredient.verdict?.level === 'eats_already' ? null : ingredient.verdict;
  const [isChecked, setIsChecked] = useState(false);
  const isCompact = useIsCompactLayout();
  const layoutClasses = isCompact ? 'flex-col-reverse items-stretch' : 'flex-row items-center';
  const quantityClasses = isCompact ? 'flex-row flex-wrap items-baseline' : 'flex-col items-end';
  const label = [name, quantity.text, quantity.metricText].filter(Boolean).join(', ');
  const decorationClass = isChecked ? 'line-through' : 'no-underline';
  const textColor = isChecked ? 'muted' : 'text';

  return (
    <View className="flex-row gap-2">
      <Pressable
        role="checkbox"
        aria-label={verdict ? `${label}, ${formatVerdictLabel(verdict)}` : label}
        aria-checked={isChecked}
        onPress={() => setIsChecked(!isChecked)}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'green' : 'muted'}
        />
        <View className={`flex-1 gap-x-2 ${layoutClasses}`}>
          <View className="max-w-full shrink grow items-start gap-1">
            <AppText color={textColor} className={`max-w-full ${decorationClass}`}>
              {name}
            </AppText>
            {verdict && <VerdictBadge verdict={verdict} />}
          </View>
          <View className={`shrink-0 gap-x-2 ${quantityClasses}`}>
            <AppText variant="label" color={textColor}>
              {quantity.text}
            </AppText>
            {quantity.metricText !== null && (
              <AppText variant="caption" color="muted">
                {quantity.metricText}
              </AppText>
            )}
          </View>
        </View>
      </Pressable>
      <View className="w-12 flex-row items-center">
        {food ? <FoodLink food={food} /> : <Illustration id="droplet" size={PICTURE_SIZE} />}
      </View>
    </View>
  );
}
