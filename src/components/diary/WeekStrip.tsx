import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/display/Icon';
import { parseIsoDate, type IsoDate } from '@/utils/dates';
import type { DiaryDay } from '@/domain/diary/diary';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useToday } from '@/hooks/ui/useToday';
import { formatCount } from '@/utils/formatText';
import { GridText } from './GridText';

function formatDayLabel(day: DiaryDay): string {
  const mealsText = formatCount(day.meals.length, 'meal');
  return day.worstReaction === 'none' ? mealsText : `${mealsText}, with a reaction`;
}

interface DayIndicatorProps {
  day: DiaryDay;
  isSelected: boolean;
}

function DayIndicator({ day, isSelected }: DayIndicatorProps): ReactElement | null {
  if (day.worstReaction !== 'none')
    return <Icon name="alert-circle" size={13} color={isSelected ? 'on-primary' : 'yellow'} />;
  if (day.meals.length > 0)
    return <Icon name="ellipse" size={7} color={isSelected ? 'on-primary' : 'green'} />;
  return null;
}

interface WeekStripProps {
  days: DiaryDay[];
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function WeekStrip({ days, selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const today = useToday();
  const { formatDate } = useDateFormatter();

  return (
    <View
      role="radiogroup"
      aria-label="Day"
      className="flex-row rounded-card bg-surface p-1 shadow-card"
    >
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const isDisabled = day.date > today && day.meals.length === 0;
        return (
          <Pressable
            key={day.date}
            role="radio"
            aria-label={`${formatDate(day.date, 'weekday')}, ${formatDayLabel(day)}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelectDate(day.date)}
            className={`flex-1 items-center rounded-button pb-1 pt-2 active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-transparent'} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
          >
            <GridText color={isSelected ? 'on-primary' : 'muted'}>
              {formatDate(day.date, 'shortWeekday')}
            </GridText>
            <GridText variant="number" color={isSelected ? 'on-primary' : 'text'}>
              {parseIsoDate(day.date).getDate()}
            </GridText>
            <View className="h-4 justify-center">
              <DayIndicator day={day} isSelected={isSelected} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
