import { formatDuration } from '@/utils/formatDuration';

it.each([
  [59, '59 min'],
  [60, '1 hr'],
  [490, '8 hr 10 min'],
])('formats %d minutes as %s', (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});
