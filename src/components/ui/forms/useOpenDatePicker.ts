import { parseIsoDate, toIsoDate, type IsoDate } from '@/utils/dates';
import { useOpenDateTimePicker } from './useOpenDateTimePicker';

interface DatePickerRequest {
  title: string;
  initialDate: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (date: IsoDate) => void;
}

export function useOpenDatePicker(): (request: DatePickerRequest) => void {
  const openDateTimePicker = useOpenDateTimePicker();

  return ({ title, initialDate, maximumDate, onConfirm }) =>
    openDateTimePicker({
      title,
      mode: 'date',
      initialValue: parseIsoDate(initialDate),
      maximumDate: maximumDate ? parseIsoDate(maximumDate) : undefined,
      onConfirm: (date) => onConfirm(toIsoDate(date)),
    });
}
