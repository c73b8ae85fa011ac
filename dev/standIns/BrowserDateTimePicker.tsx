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

/** Like a phone's picker, a date keeps the time of day of `initialValue`, and a time its date. */
function parseInput(text: string, mode: DateTimePickerProps['mode'], initialValue: Date): Date {
  const date = mode === 'date' ? parse(text, INPUT_FORMATS.date, initialValue) : initialValue;
  const timeText = mode === 'time' ? text : format(initialValue, INPUT_FORMATS.time);
  return parse(timeText, INPUT_FORMATS.time, date);
}

export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
}: DateTimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { colorScheme } = useTheme();
  const [text, setText] = useState(format(initialValue, INPUT_FORMATS[mode]));
  const value = parseInput(text, mode, initialValue);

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
