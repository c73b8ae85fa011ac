import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { createOptions } from '@/components/ui/forms/option';
import { getSelectionClasses } from '@/components/ui/forms/selectionClasses';
import type { Liking } from '@/lib/types';
import { LIKING_LABELS } from '@/utils/labels';
import { LikingFace } from './LikingFace';

interface FoodLikingRowProps {
  foodName: string;
  value: Liking;
  onChange: (liking: Liking) => void;
}

export function FoodLikingRow({ foodName, value, onChange }: FoodLikingRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1.5 py-2">
      <View className="max-w-full">
        <AppText variant="label">{foodName}</AppText>
        <AppText variant="caption" color="muted">
          {LIKING_LABELS[value]}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={foodName} className="ml-auto flex-row gap-1">
        {createOptions(LIKING_LABELS).map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={`${foodName}: ${option.label}`}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className={`h-11 w-11 items-center justify-center rounded-control active:opacity-70 ${getSelectionClasses(option.value === value)}`}
          >
            <LikingFace liking={option.value} size={28} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
