import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { parseIsoDate, toIsoDate, type IsoDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { AppText } from './AppText';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { getInputFrameClasses } from './inputClasses';

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  onChange: (value: IsoDate) => void;
  /** Where the picker opens while `value` is null. */
  defaultDate: IsoDate;
  maximumDate?: IsoDate;
  hint?: string;
  error?: string;
}

export function DateField({
  label,
  value,
  onChange,
  defaultDate,
  maximumDate,
  hint,
  error,
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = usePlatformServices();
  const openOverlay = useOpenOverlay();
  const { formatDate } = useDateFormatter();
  const valueText = value ? formatDate(value) : 'Choose a date';

  function openPicker(): void {
    openOverlay(
      <DateTimePicker
        title={label}
        mode="date"
        initialValue={parseIsoDate(value ?? defaultDate)}
        maximumDate={maximumDate ? parseIsoDate(maximumDate) : undefined}
        onConfirm={(date) => onChange(toIsoDate(date))}
      />,
    );
  }

  return (
    <FormField label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        className={`flex-row items-center gap-1 px-3.5 py-3 active:opacity-70 ${getInputFrameClasses(error !== undefined)}`}
      >
        <AppText color={value ? 'text' : 'muted'} className="flex-1">
          {valueText}
        </AppText>
        <Icon name="calendar-outline" />
      </Pressable>
    </FormField>
  );
}
