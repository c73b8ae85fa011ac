import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { getInputFrameClasses } from '@/components/ui/forms/inputClasses';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/platform/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
}: DateTimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { colorScheme } = useTheme();
  const [text, setText] = useState(format(initialValue, INPUT_FORMATS[mode]));
  const value = parse(text, INPUT_FORMATS[mode], initialValue);

  function confirmValue(): void {
    close();
    onConfirm(value);
  }

  return (
    <Sheet
      title={title}
      footer={<Button label="Done" isDisabled={!isValid(value)} onPress={confirmValue} />}
    >
      <input
        type={mode}
        aria-label={`Choose a ${mode}`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className={`px-3.5 font-regular text-body text-text ${getInputFrameClasses(false)}`}
        style={{ colorScheme }}
      />
    </Sheet>
  );
}
