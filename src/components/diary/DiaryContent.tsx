import { useState, type ReactElement } from 'react';
import { createOptions } from '@/components/ui/forms/option';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import type { IsoDate } from '@/utils/dates';
import type { DiaryWeek } from '@/domain/diary/diary';
import { DayMeals } from './DayMeals';
import { WeekNavigator } from './WeekNavigator';
import { WeekStrip } from './WeekStrip';
import { WeekSummary } from './WeekSummary';

const VIEW_LABELS = { day: 'Day by day', week: 'Whole week' };

interface DiaryContentProps {
  week: DiaryWeek;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function DiaryContent({
  week,
  selectedDate,
  onSelectDate,
}: DiaryContentProps): ReactElement {
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('day');
  const refreshControl = useSyncRefreshControl();
  const selectedDay = week.days.find((day) => day.date === selectedDate);

  return (
    <ScreenContent refreshControl={refreshControl} className="gap-2 pb-6">
      <SegmentedControl
        label="View"
        options={createOptions(VIEW_LABELS)}
        value={view}
        onChange={setView}
      />
      <WeekNavigator week={week} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      {view === 'week' ? (
        <WeekSummary week={week} />
      ) : (
        <>
          <WeekStrip days={week.days} selectedDate={selectedDate} onSelectDate={onSelectDate} />
          {selectedDay && <DayMeals day={selectedDay} />}
        </>
      )}
    </ScreenContent>
  );
}
