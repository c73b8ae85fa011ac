import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { IsoDate } from '@/utils/dates';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { AppText } from '@/components/ui/display/AppText';
import { FormField } from './FormField';
import { Icon } from '@/components/ui/display/Icon';
import { getInputFrameClasses } from './inputClasses';
import { useOpenDatePicker } from './useOpenDatePicker';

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
  const openDatePicker = useOpenDatePicker();
  const { formatDate } = useDateFormatter();
  const valueText = value ? formatDate(value) : 'Choose a date';

  function openPicker(): void {
    openDatePicker({
      title: label,
      initialDate: value ?? defaultDate,
      maximumDate,
      onConfirm: onChange,
    });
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
