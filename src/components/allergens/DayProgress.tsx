import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REQUIRED_EXPOSURE_DAYS } from '@/domain/allergens/allergenActions';

interface DayProgressProps {
  dayCount: number;
}

/** Decorative: the adjacent text states the count. */
export function DayProgress({ dayCount }: DayProgressProps): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {Array.from({ length: REQUIRED_EXPOSURE_DAYS }, (_, index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full ${index < dayCount ? 'bg-blue' : 'bg-blue-tint'}`}
        />
      ))}
    </View>
  );
}
