import { useOpenOverlay } from '@/contexts/OverlayContext';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { DateTimePickerProps } from '@/platform/types';

export function useOpenDateTimePicker(): (pickerProps: DateTimePickerProps) => void {
  const { DateTimePicker } = usePlatformServices();
  const openOverlay = useOpenOverlay();

  return (pickerProps) => openOverlay(<DateTimePicker {...pickerProps} />);
}
