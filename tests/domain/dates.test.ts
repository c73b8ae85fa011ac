import { getWeekStart } from '@/utils/dates';

describe('getWeekStart', () => {
  it.each([
    [1, '2027-01-03'],
    [2, '2026-12-28'],
    [7, '2027-01-02'],
  ])('starts the week of a Sunday on firstWeekday %i', (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-03', firstWeekday)).toBe(expected);
  });
});
