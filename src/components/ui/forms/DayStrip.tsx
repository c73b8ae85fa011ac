import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GridText } from '@/components/ui/display/GridText';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { parseIsoDate, type IsoDate } from '@/utils/dates';

export interface StripDay {
  date: IsoDate;
  /** Follows the weekday in the accessible name. */
  description?: string;
  /** Shown under the number. Null keeps the space free. */
  indicator?: ReactNode;
  isDisabled?: boolean;
}

interface DayStripProps {
  days: StripDay[];
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function DayStrip({ days, selectedDate, onSelectDate }: DayStripProps): ReactElement {
  const { formatDate } = useDateFormatter();

  return (
    <View
      role="radiogroup"
      aria-label="Day"
      className="flex-row rounded-card bg-surface p-1 shadow-card"
    >
      {days.map(({ date, description, indicator, isDisabled = false }) => {
        const isSelected = date === selectedDate;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={[formatDate(date, 'weekday'), description].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelectDate(date)}
            className={`flex-1 items-center rounded-button py-1.5 active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-transparent'} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
          >
            <GridText color={isSelected ? 'on-primary' : 'muted'}>
              {formatDate(date, 'shortWeekday')}
            </GridText>
            <GridText variant="number" color={isSelected ? 'on-primary' : 'text'}>
              {parseIsoDate(date).getDate()}
            </GridText>
            {indicator !== undefined && <View className="min-h-4 justify-center">{indicator}</View>}
          </Pressable>
        );
      })}
    </View>
  );
}
