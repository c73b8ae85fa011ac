import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { VERDICT_STYLES } from '@/components/foods/verdictStyles';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { getSelectionClasses } from '@/components/ui/forms/selectionClasses';
import { isCaution } from '@/domain/foods/verdict';
import { formatVerdictLabel } from '@/domain/foods/verdictText';
import type { FoodOption } from '@/domain/triedFoods/foodOptions';
import type { Tone } from '@/lib/theme';

const PICTURE_SIZE = 46;

function getCaption({ verdict, isLogged }: FoodOption): { text: string; tone: Tone } | null {
  if (isCaution(verdict.level))
    return { text: formatVerdictLabel(verdict), tone: VERDICT_STYLES[verdict.level].tone };
  return isLogged ? { text: 'In the diary', tone: 'green' } : null;
}

interface TriedFoodTileProps {
  option: FoodOption;
  width: number;
  isSelected: boolean;
  onSelect: (foodIds: string[], isSelected: boolean) => void;
}

/** Memoized, so that a tap renders one picture again instead of the whole grid. */
export const TriedFoodTile = memo(function TriedFoodTile({
  option,
  width,
  isSelected,
  onSelect,
}: TriedFoodTileProps): ReactElement {
  const { food, isLogged } = option;
  const caption = getCaption(option);

  return (
    <Pressable
      role="checkbox"
      aria-label={caption ? `${food.name}, ${caption.text}` : food.name}
      aria-checked={isSelected || isLogged}
      disabled={isLogged}
      onPress={() => onSelect([food.id], !isSelected)}
      style={{ width }}
      className={`items-center gap-0.5 rounded-button pb-2 pt-3 active:opacity-70 ${getSelectionClasses(isSelected)}`}
    >
      <FoodIllustration food={food} size={PICTURE_SIZE} />
      <AppText
        variant="smallStrong"
        color={isSelected ? 'coral' : 'text'}
        className="px-px text-center"
      >
        {food.name}
      </AppText>
      {caption && (
        <AppText variant="small" color={caption.tone} className="px-0.5 text-center">
          {caption.text}
        </AppText>
      )}
      {(isSelected || isLogged) && (
        <View className="absolute right-1 top-1">
          <Icon name="checkmark-circle" size={20} color={isSelected ? 'link' : 'muted'} />
        </View>
      )}
    </Pressable>
  );
});
