import { useCalendars } from 'expo-localization';
import { getWeekStart, MONDAY, type IsoDate } from '@/utils/dates';
import type { DiaryWeek } from '@/domain/diary/diary';
import { getDiaryWeek } from '@/services/diaryService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';

/** Returns the week that contains `date`, starting on the phone's first weekday. */
export function useDiaryWeek(babyId: string, date: IsoDate): Query<DiaryWeek> {
  const [{ firstWeekday }] = useCalendars();
  const startDate = getWeekStart(date, firstWeekday ?? MONDAY);
  return useSessionQuery(
    ['diaryWeek', babyId, startDate],
    (session) => getDiaryWeek(session, babyId, startDate),
    { keepPreviousData: true },
  );
}
