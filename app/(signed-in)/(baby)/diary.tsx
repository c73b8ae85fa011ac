import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DiaryContent } from '@/components/diary/DiaryContent';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBackdatedTime } from '@/domain/logging/mealTime';
import type { IsoDate } from '@/utils/dates';
import { useDiaryWeek } from '@/hooks/diary/useDiary';
import { useToday } from '@/hooks/ui/useToday';

export default function DiaryScreen(): ReactElement {
  const baby = useActiveBaby();
  const today = useToday();
  // Null follows `today` past midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const weekQuery = useDiaryWeek(baby.id, selectedDate);
  const openLogSheet = useOpenLogSheet();

  return (
    <Screen>
      <ScreenHeader
        title={`${baby.name}’s diary`}
        action={
          <IconButton
            icon="share-outline"
            label="Reports"
            onPress={() => router.navigate('/reports')}
          />
        }
      />
      <QueryView query={weekQuery}>
        {(week) => (
          <DiaryContent
            week={week}
            selectedDate={selectedDate}
            onSelectDate={(date) => setChosenDate(date === today ? null : date)}
          />
        )}
      </QueryView>
      <ActionFooter>
        <Button
          icon="add"
          label="Add a meal"
          onPress={() =>
            openLogSheet({ babyId: baby.id, time: getBackdatedTime(selectedDate, new Date()) })
          }
        />
      </ActionFooter>
    </Screen>
  );
}
