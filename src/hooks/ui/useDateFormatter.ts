import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { createDateFormatter, type DateFormatter } from '@/utils/formatDate';
import { useToday } from './useToday';

/** Creating a formatter is slow, so a list calls this once and passes the result to its rows. */
export function useDateFormatter(): DateFormatter {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const today = useToday();

  return useMemo(
    () => createDateFormatter({ languageTag, uses24HourClock: uses24hourClock }, today),
    [languageTag, uses24hourClock, today],
  );
}
