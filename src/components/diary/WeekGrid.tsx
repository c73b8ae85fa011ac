import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/display/Icon';
import type { DiaryDay } from '@/domain/diary/diary';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { formatList } from '@/utils/formatText';
import { GridText } from '@/components/ui/display/GridText';

export interface WeekGridRow {
  label: string;
  picture: ReactNode;
  isEatenOn: (day: DiaryDay) => boolean;
}

interface GridCellProps {
  isEaten: boolean;
}

function GridCell({ isEaten }: GridCellProps): ReactElement {
  return (
    <View className="h-7 flex-1 items-center justify-center">
      {isEaten ? (
        <Icon name="checkmark-circle" size={22} color="green" />
      ) : (
        <View className="h-1.5 w-1.5 rounded-full bg-track" />
      )}
    </View>
  );
}

interface WeekGridProps {
  days: DiaryDay[];
  rows: WeekGridRow[];
}

export function WeekGrid({ days, rows }: WeekGridProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const isCompact = useIsCompactLayout();

  function formatRowLabel({ label, isEatenOn }: WeekGridRow): string {
    const weekdays = days.filter(isEatenOn).map((day) => formatDate(day.date, 'weekday'));
    return `${label}: ${formatList(weekdays) || 'not logged this week'}`;
  }

  return (
    <Card padding="small" className="gap-1.5">
      <View aria-hidden className={`flex-row ${isCompact ? 'pl-0' : 'pl-[104px]'}`}>
        {days.map((day) => (
          <View key={day.date} className="flex-1 items-center">
            <GridText color="muted">{formatDate(day.date, 'narrowWeekday')}</GridText>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="img"
          aria-label={formatRowLabel(row)}
          className="flex-row flex-wrap items-center"
        >
          <View className={`flex-row items-center gap-2 ${isCompact ? 'w-full' : 'w-[104px]'}`}>
            {row.picture}
            <AppText variant="captionStrong" className="flex-1">
              {row.label}
            </AppText>
          </View>
          <View className="min-w-36 flex-1 flex-row">
            {days.map((day) => (
              <GridCell key={day.date} isEaten={row.isEatenOn(day)} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
