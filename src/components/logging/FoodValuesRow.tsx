import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { createOptions } from '@/components/ui/forms/option';
import { getSelectionClasses } from '@/components/ui/forms/selectionClasses';
import type { FoodValues } from '@/domain/logging/recordedValues';
import { formatLogSummary } from '@/utils/formatText';
import { LIKING_LABELS } from '@/utils/labels';
import { LikingFace } from './LikingFace';
import { ServingControls } from './ServingControls';

interface FoodValuesRowProps {
  foodName: string;
  values: FoodValues;
  onChange: (changes: Partial<FoodValues>) => void;
}

/** One food's liking. Its name expands the row to its own texture and amount. */
export function FoodValuesRow({ foodName, values, onChange }: FoodValuesRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="gap-2 py-2">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 min-w-[120px] flex-1 justify-center active:opacity-60"
        >
          <View className="flex-row items-center gap-1">
            <AppText variant="label" className="shrink">
              {foodName}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
          </View>
          <AppText variant="caption" color="muted">
            {formatLogSummary(values)}
          </AppText>
        </Pressable>
        <View role="radiogroup" aria-label={foodName} className="flex-row gap-1">
          {createOptions(LIKING_LABELS).map(({ value: liking, label }) => (
            <Pressable
              key={liking}
              role="radio"
              aria-label={`${foodName}: ${label}`}
              aria-checked={liking === values.liking}
              onPress={() => onChange({ liking })}
              className={`h-11 w-11 items-center justify-center rounded-control active:opacity-70 ${getSelectionClasses(liking === values.liking)}`}
            >
              <LikingFace liking={liking} size={28} />
            </Pressable>
          ))}
        </View>
      </View>
      {isExpanded && (
        <ServingControls foodValues={[values]} labelPrefix={`${foodName}: `} onChange={onChange} />
      )}
    </View>
  );
}
