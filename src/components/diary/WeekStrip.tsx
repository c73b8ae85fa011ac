import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/display/Icon';
import { DayStrip } from '@/components/ui/forms/DayStrip';
import type { IsoDate } from '@/utils/dates';
import type { DiaryDay } from '@/domain/diary/diary';
import { useToday } from '@/hooks/ui/useToday';
import { formatCount } from '@/utils/formatText';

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
  const stripDays = days.map((day) => ({
    date: day.date,
    description: formatDayLabel(day),
    indicator: <DayIndicator day={day} isSelected={day.date === selectedDate} />,
    isDisabled: day.date > today && day.meals.length === 0,
  }));

  return <DayStrip days={stripDays} selectedDate={selectedDate} onSelectDate={onSelectDate} />;
}
