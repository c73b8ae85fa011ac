import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Chip } from '@/components/ui/forms/Chip';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { useOpenDatePicker } from '@/components/ui/forms/useOpenDatePicker';
import { useOpenDateTimePicker } from '@/components/ui/forms/useOpenDateTimePicker';
import { combineDateAndTime } from '@/domain/dashboard/tipSchedule';
import {
  createClockOnset,
  getOnsetTime,
  ONSET_DELAY_MINUTES,
  validateOnset,
  type Onset,
} from '@/domain/reactions/onset';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { hasSameJson } from '@/utils/collections';
import {
  getUtcOffsetMinutes,
  hasTimeOfDay,
  toIsoDate,
  type IsoDate,
  type RecordedTime,
} from '@/utils/dates';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatOnset } from './reactionText';

const ONSET_OPTIONS = [
  { value: null, label: 'Not sure' },
  ...ONSET_DELAY_MINUTES.map((delayMinutes) => ({
    value: { delayMinutes },
    label: delayMinutes === 0 ? 'Right away' : `${formatMinutes(delayMinutes)} later`,
  })),
];

function setTimeOfDay(date: IsoDate, time: Date): Date {
  return combineDateAndTime(date, { hour: time.getHours(), minute: time.getMinutes() });
}

interface OnsetPickerProps {
  mealTime: RecordedTime;
  value: Onset | null;
  onChange: (value: Onset | null) => void;
}

export function OnsetPicker({ mealTime, value, onChange }: OnsetPickerProps): ReactElement {
  const { eatenAt } = mealTime;
  const openDateTimePicker = useOpenDateTimePicker();
  const openDatePicker = useOpenDatePicker();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const options = ONSET_OPTIONS.filter(
    (option) => validateOnset(option.value, eatenAt, new Date()) === undefined,
  );
  const onsetTime = value ? getOnsetTime(value, eatenAt) : new Date(eatenAt);
  const onsetDate = toIsoDate(onsetTime);
  const dateText = formatRelativeDate(onsetDate);
  const timeText =
    value && ('instant' in value || hasTimeOfDay(mealTime))
      ? formatTime(onsetTime.toISOString(), getUtcOffsetMinutes(onsetTime))
      : 'Pick a time';

  function openDayPicker(): void {
    openDatePicker({
      title: 'Start day',
      initialDate: onsetDate,
      maximumDate: toIsoDate(new Date()),
      onConfirm: (date) => onChange({ instant: setTimeOfDay(date, onsetTime).toISOString() }),
    });
  }

  function openTimePicker(): void {
    openDateTimePicker({
      title: 'Start time',
      mode: 'time',
      initialValue: onsetTime,
      onConfirm: (time) =>
        onChange(createClockOnset(setTimeOfDay(onsetDate, time), eatenAt, new Date())),
    });
  }

  return (
    <>
      <RadioChips<Onset | null>
        label="Time after the meal"
        options={options}
        value={options.find((option) => hasSameJson(option.value, value))?.value ?? value}
        onChange={onChange}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={timeText}
          accessibilityLabel={`Start time: ${timeText}`}
          leading={<Icon name="time-outline" size={18} />}
          trailingIcon="chevron-down"
          onPress={openTimePicker}
        />
        {value && (
          <Chip
            label={dateText}
            accessibilityLabel={`Start day: ${dateText}`}
            leading={<Icon name="calendar-outline" size={18} />}
            trailingIcon="chevron-down"
            onPress={openDayPicker}
          />
        )}
      </View>
      {value && 'instant' in value && (
        <AppText variant="caption" color="muted">
          {formatOnset(value, mealTime)}
        </AppText>
      )}
    </>
  );
}
