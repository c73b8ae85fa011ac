import { minutesInHour } from 'date-fns/constants';

/** Returns "45 min", "1 hr" or "8 hr 10 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
