import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/forms/Chip';
import { FormField } from '@/components/ui/forms/FormField';
import { Icon } from '@/components/ui/display/Icon';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { useOpenDatePicker } from '@/components/ui/forms/useOpenDatePicker';
import { useOpenDateTimePicker } from '@/components/ui/forms/useOpenDateTimePicker';
import { getUtcOffsetMinutes, toIsoDate, type IsoDate } from '@/utils/dates';
import { getReactionDelayMinutes } from '@/domain/reactions/reactionHistory';
import { combineDateAndTime } from '@/domain/dashboard/tipSchedule';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatOnsetDelay } from './reactionText';

const DELAY_OPTIONS = [
  { value: 0, label: 'Right away' },
  ...[15, 30, 60, 120].map((value) => ({ value, label: `${formatMinutes(value)} later` })),
];

interface OnsetFieldProps {
  eatenAt: string;
  /** Delays that end after this instant are not offered. */
  openedAt: Date;
  value: Date;
  onChange: (value: Date) => void;
  error?: string;
}

export function OnsetField({
  eatenAt,
  openedAt,
  value,
  onChange,
  error,
}: OnsetFieldProps): ReactElement {
  const openDateTimePicker = useOpenDateTimePicker();
  const openDatePicker = useOpenDatePicker();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const onsetDate = toIsoDate(value);
  const dateText = formatRelativeDate(onsetDate);
  const timeText = formatTime(value.toISOString(), getUtcOffsetMinutes(value));
  const delayMinutes = getReactionDelayMinutes({ eatenAt, reactionOnsetAt: value.toISOString() });

  function changeOnset(date: IsoDate, time: Date): void {
    onChange(combineDateAndTime(date, { hour: time.getHours(), minute: time.getMinutes() }));
  }

  function openDayPicker(): void {
    openDatePicker({
      title: 'Start day',
      initialDate: onsetDate,
      maximumDate: toIsoDate(new Date()),
      onConfirm: (date) => changeOnset(date, value),
    });
  }

  function openTimePicker(): void {
    openDateTimePicker({
      title: 'Start time',
      mode: 'time',
      initialValue: value,
      onConfirm: (time) => changeOnset(onsetDate, time),
    });
  }

  return (
    <FormField
      label="When did it start?"
      hint={delayMinutes === null ? 'This is before the meal' : formatOnsetDelay(delayMinutes)}
      error={error}
    >
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={dateText}
          accessibilityLabel={`Start day: ${dateText}`}
          leading={<Icon name="calendar-outline" size={18} />}
          trailingIcon="chevron-down"
          onPress={openDayPicker}
        />
        <Chip
          label={timeText}
          accessibilityLabel={`Start time: ${timeText}`}
          leading={<Icon name="time-outline" size={18} />}
          trailingIcon="chevron-down"
          onPress={openTimePicker}
        />
      </View>
      <RadioChips
        label="Time after the meal"
        options={DELAY_OPTIONS.filter((option) => addMinutes(eatenAt, option.value) <= openedAt)}
        value={delayMinutes}
        onChange={(minutes) => onChange(addMinutes(eatenAt, minutes))}
      />
    </FormField>
  );
}
