import { formatMinutes } from '@/utils/formatMinutes';

it.each([
  [59, '59 min'],
  [60, '1 hr'],
  [490, '8 hr 10 min'],
])('formats %d minutes as %s', (totalMinutes, expected) => {
  expect(formatMinutes(totalMinutes)).toBe(expected);
});
