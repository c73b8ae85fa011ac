import { addCalendarDays, parseIsoDate, toIsoDate } from '@/utils/dates';
import { setTimeZone } from '@tests/support/timeZone';

describe.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([
      ['2027-03-13', 2, '2027-03-15'],
      ['2027-11-08', -2, '2027-11-06'],
      ['2028-02-28', 1, '2028-02-29'],
      ['2027-01-01', -1, '2026-12-31'],
    ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
      expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
    });

    // Santiago's clocks skip midnight on 2027-09-05.
    it.each(['2027-01-31', '2027-09-05'])('parses %s as that local day', (date) => {
      expect(toIsoDate(parseIsoDate(date))).toBe(date);
    });
  },
);
