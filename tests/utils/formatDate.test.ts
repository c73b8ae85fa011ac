import { createDateFormatter } from '@/utils/formatDate';
import { TODAY } from '@tests/support/factories';

function createFormatter(languageTag = 'en-US', uses24HourClock: boolean | null = null) {
  return createDateFormatter({ languageTag, uses24HourClock }, TODAY);
}

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-03', 'Sunday'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-28', 'Dec 28, 2026'],
  ['2027-01-10', 'Jan 10'],
])('formats %s relative to today as %s', (date, expected) => {
  expect(createFormatter().formatRelativeDate(date)).toBe(expected);
});

it('follows the locale', () => {
  expect(createFormatter('fr-FR').formatDate('2026-05-25')).toBe('25 mai 2026');
});

it('follows the 24-hour setting over the locale', () => {
  expect(createFormatter('en-US', true).formatTime('2027-01-08T21:50:00.000Z', 0)).toBe('21:50');
});

it('follows the 12-hour setting over the locale', () => {
  expect(createFormatter('en-GB', false).formatTime('2027-01-08T21:50:00.000Z', 0)).toMatch(
    /^9:50\spm$/,
  );
});

it('shows a log at the date and time of its location', () => {
  const log = { eatenAt: '2027-01-09T02:50:00.000Z', utcOffsetMinutes: -300 };

  expect(createFormatter('en-US', true).formatLogTime(log)).toBe('Yesterday, 21:50');
});
