import { useOpenOverlay } from '@/contexts/OverlayContext';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { parseIsoDate, toIsoDate, type IsoDate } from '@/domain/dates';

interface DatePickerRequest {
  title: string;
  initialDate: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (date: IsoDate) => void;
}

export function useOpenDatePicker(): (request: DatePickerRequest) => void {
  const { DateTimePicker } = usePlatformServices();
  const openOverlay = useOpenOverlay();

  return ({ title, initialDate, maximumDate, onConfirm }) =>
    openOverlay(
      <DateTimePicker
        title={title}
        mode="date"
        initialValue={parseIsoDate(initialDate)}
        maximumDate={maximumDate ? parseIsoDate(maximumDate) : undefined}
        onConfirm={(date) => onConfirm(toIsoDate(date))}
      />,
    );
}
