import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Columns } from '@/components/ui/layout/Columns';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useOpenDateTimePicker } from '@/components/ui/forms/useOpenDateTimePicker';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { getLogDate, hasTimeOfDay } from '@/utils/dates';
import type { MealDraft } from '@/domain/logging/mealDraft';
import {
  getMealTime,
  getPickerTime,
  selectPickerTime,
  selectTimeOfDay,
  selectYesterday,
} from '@/domain/logging/mealTime';
import { validateMealTime } from '@/domain/logging/mealValidation';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';

const PICKER_TITLES = { date: 'Day', time: 'Time' };

interface MealTimeSheetProps {
  initialDraft: MealDraft;
  /** Called on every change, so dismissing the sheet loses nothing. */
  onChange: (time: MealDraft['time']) => void;
}

export function MealTimeSheet({ initialDraft, onChange }: MealTimeSheetProps): ReactElement {
  const { babies } = useBabies();
  const { close } = useCurrentOverlay();
  const openDateTimePicker = useOpenDateTimePicker();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const [draft, setDraft] = useState(initialDraft);
  const time = getMealTime(draft, new Date());
  const error = validateMealTime(draft, babies, new Date());

  function selectShortcut(shortcutTime: MealDraft['time']): void {
    onChange(shortcutTime);
    close();
  }

  function changeDraft(newDraft: MealDraft): void {
    setDraft(newDraft);
    onChange(newDraft.time);
  }

  function openPicker(mode: keyof typeof PICKER_TITLES): void {
    const now = new Date();
    const selectTime = mode === 'time' ? selectTimeOfDay : selectPickerTime;
    openDateTimePicker({
      title: PICKER_TITLES[mode],
      mode,
      initialValue: getPickerTime(draft, now),
      maximumDate: mode === 'date' ? now : undefined,
      onConfirm: (pickerTime) => changeDraft(selectTime(draft, pickerTime, now)),
    });
  }

  return (
    <Sheet
      title="When was it?"
      footer={<Button label="Use this time" isDisabled={error !== undefined} onPress={close} />}
    >
      <Columns>
        <Button variant="tinted" label="Now" onPress={() => selectShortcut(null)} />
        <Button
          variant="tinted"
          label="Yesterday"
          onPress={() => selectShortcut(selectYesterday(draft, new Date()).time)}
        />
      </Columns>
      <RowGroup>
        <ListRow
          title={PICKER_TITLES.date}
          subtitle={formatRelativeDate(getLogDate(time))}
          leading={<IconTile icon="calendar" tone="blue" />}
          onPress={() => openPicker('date')}
        />
        <ListRow
          title={PICKER_TITLES.time}
          subtitle={
            hasTimeOfDay(time) ? formatTime(time.eatenAt, time.utcOffsetMinutes) : 'Not recorded'
          }
          leading={<IconTile icon="time" tone="purple" />}
          onPress={() => openPicker('time')}
        />
      </RowGroup>
      {error !== undefined && <ErrorNotice message={error} />}
    </Sheet>
  );
}
