import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { DateTimePickerProps } from '@/platform/types';

export function IosDateTimePicker({
  title,
  initialValue,
  onConfirm,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    close();
    onConfirm(value);
  }

  return (
    <Sheet
      title={title}
      isContentDraggable={false}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          value={value}
          onValueChange={(_event, date) => setValue(date)}
        />
      </View>
    </Sheet>
  );
}
