/** The index of today in the demo history. Day 0 is the day of the first solid food. */
export const TODAY_INDEX = 92;

/** Returns a time of day, in this process's time zone, on a day of the demo history. */
export function getDemoInstant(now: Date, dayIndex: number, hours: number, minutes = 0): Date {
  const dayOfMonth = now.getDate() - TODAY_INDEX + dayIndex;
  return new Date(now.getFullYear(), now.getMonth(), dayOfMonth, hours, minutes);
}

/** Returns the calendar date of a day of the demo history, in this process's time zone. */
export function getDemoDate(now: Date, dayIndex: number): string {
  const instant = getDemoInstant(now, dayIndex, 12);
  const utcDate = new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
  return utcDate.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
