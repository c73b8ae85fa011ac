import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { VERDICT_STYLES } from '@/components/foods/verdictStyles';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { needsAttention } from '@/domain/foods/verdict';
import { formatVerdictLabel } from '@/domain/foods/verdictText';
import { openFoodDetail } from '@/lib/navigation';

const PICTURE_SIZE = 46;

function getFillClass({ isTried, verdict }: FoodStatus): string {
  if (verdict.level === 'dont_give') return 'bg-red-tint';
  return isTried && !needsAttention(verdict) ? 'bg-green-tint' : 'bg-surface';
}

interface GridTileProps {
  status: FoodStatus;
  width: number;
}

export function GridTile({ status, width }: GridTileProps): ReactElement {
  const { food, isTried, verdict } = status;
  const { icon, tone } = VERDICT_STYLES[verdict.level];
  const verdictLabel = needsAttention(verdict) ? formatVerdictLabel(verdict) : null;

  return (
    <Pressable
      role="button"
      aria-label={[food.name, isTried && 'Tried', verdictLabel].filter(Boolean).join(', ')}
      onPress={() => openFoodDetail(food.id)}
      style={{ width }}
      className={`items-center gap-0.5 rounded-button border border-border pb-2 pt-3 active:opacity-70 ${getFillClass(status)}`}
    >
      <FoodIllustration food={food} size={PICTURE_SIZE} />
      <AppText variant="smallStrong" className="px-px text-center">
        {food.name}
      </AppText>
      {verdictLabel !== null && (
        <>
          <AppText variant="small" color={tone} className="px-0.5 text-center">
            {verdictLabel}
          </AppText>
          <View className="absolute left-1 top-1">
            <Icon name={icon} size={16} color={tone} />
          </View>
        </>
      )}
      {isTried && (
        <View className="absolute right-1 top-1">
          <Icon name="checkmark-circle" size={18} color={verdictLabel ? 'muted' : 'green'} />
        </View>
      )}
    </Pressable>
  );
}
