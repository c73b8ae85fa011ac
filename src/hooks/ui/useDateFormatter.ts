import { useCalendars, useLocales } from 'expo-localization';
import { createDateFormatter, type DateFormatter } from '@/utils/formatDate';
import { memoizeByKey } from '@/utils/memoize';
import { useToday } from './useToday';

/** Creating a formatter is slow, so all components share one. */
const getDateFormatter = memoizeByKey(
  (parameters: Parameters<typeof createDateFormatter>) => createDateFormatter(...parameters),
  JSON.stringify,
);

/** Subscribes to the locale and the clock, so a list calls it once for all of its rows. */
export function useDateFormatter(): DateFormatter {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const today = useToday();

  return getDateFormatter([{ languageTag, uses24HourClock: uses24hourClock }, today]);
}
