import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { useOpenDatePicker } from '@/components/ui/forms/useOpenDatePicker';
import { addCalendarDays, hasSameYear, type IsoDate } from '@/utils/dates';
import type { DiaryWeek } from '@/domain/diary/diary';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useToday } from '@/hooks/ui/useToday';

interface WeekNavigatorProps {
  week: DiaryWeek;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function WeekNavigator({
  week,
  selectedDate,
  onSelectDate,
}: WeekNavigatorProps): ReactElement {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const openDatePicker = useOpenDatePicker();
  const endStyle = hasSameYear(week.endDate, today) ? 'monthDay' : 'full';
  const rangeText = `${formatDate(week.startDate, 'monthDay')} – ${formatDate(week.endDate, endStyle)}`;

  function moveByWeeks(weekCount: number): void {
    const date = addCalendarDays(selectedDate, weekCount * daysInWeek);
    onSelectDate(date > today ? today : date);
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label="Previous week"
        onPress={() => moveByWeeks(-1)}
      />
      <Button
        variant="link"
        icon="calendar-outline"
        label={rangeText}
        accessibilityLabel={`${rangeText}, go to a date`}
        className="flex-1"
        onPress={() =>
          openDatePicker({
            title: 'Go to a date',
            initialDate: selectedDate,
            maximumDate: today,
            onConfirm: onSelectDate,
          })
        }
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label="Next week"
        isDisabled={week.endDate >= today}
        onPress={() => moveByWeeks(1)}
      />
    </View>
  );
}
