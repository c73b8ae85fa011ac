import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AllergenDays } from '@/domain/planning/allergenDays';

const DOT_CLASSES = {
  eaten: 'h-[7px] w-[7px] rounded-full bg-green',
  planned: 'h-[7px] w-[7px] rounded-full border-[1.5px] border-green',
  none: 'h-0.5 w-2.5 rounded-full bg-gray',
};

interface DayDotProps {
  type: keyof typeof DOT_CLASSES;
}

export function DayDot({ type }: DayDotProps): ReactElement {
  return <View className={DOT_CLASSES[type]} />;
}

interface AllergenDayDotsProps {
  days: AllergenDays;
}

/** Decorative: the enclosing control's name has `formatAllergenDays`. */
export function AllergenDayDots({ days }: AllergenDayDotsProps): ReactElement {
  const { eatenDates, plannedDates } = days;

  return (
    <View className="flex-row flex-wrap justify-center gap-0.5">
      {eatenDates.map((date) => (
        <DayDot key={date} type="eaten" />
      ))}
      {plannedDates.map((date) => (
        <DayDot key={date} type="planned" />
      ))}
    </View>
  );
}
