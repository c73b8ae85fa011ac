import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useOpenDateTimePicker } from '@/components/ui/forms/useOpenDateTimePicker';
import { getUtcOffsetMinutes } from '@/utils/dates';
import { combineDateAndTime, type TimeOfDay } from '@/domain/dashboard/tipSchedule';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useTipSettingActions } from '@/hooks/profile/useTipSettings';
import { useToday } from '@/hooks/ui/useToday';

interface TipTimeRowProps {
  time: TimeOfDay;
}

export function TipTimeRow({ time }: TipTimeRowProps): ReactElement {
  const { setTipTime } = useTipSettingActions();
  const { formatTime } = useDateFormatter();
  const openDateTimePicker = useOpenDateTimePicker();
  const instant = combineDateAndTime(useToday(), time);

  const saveTime = useAsyncAction((date: Date) =>
    setTipTime({ hour: date.getHours(), minute: date.getMinutes() }),
  );

  function openPicker(): void {
    openDateTimePicker({
      title: 'Daily tip time',
      mode: 'time',
      initialValue: instant,
      onConfirm: saveTime.run,
    });
  }

  return (
    <ListRow
      title="Time"
      subtitle={`Every day at ${formatTime(instant.toISOString(), getUtcOffsetMinutes(instant))}`}
      leading={<IconTile icon="time-outline" tone="purple" />}
      onPress={openPicker}
    />
  );
}
