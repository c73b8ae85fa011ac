import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';
import type { DateTimePickerProps } from '@/platform/types';

export function AndroidDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps): null {
  const { close } = useCurrentOverlay();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onDismiss: close,
      onError(error) {
        close();
        showErrorToast(getErrorMessage(error));
      },
      onValueChange(_event, date) {
        close();
        onConfirm(date);
      },
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
