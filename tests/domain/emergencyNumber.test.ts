import { getEmergencyNumber } from '@/domain/emergency/emergencyNumber';

it.each([
  ['US', '911'],
  ['GB', '999'],
  ['fr', '112'],
  ['AU', '000'],
  ['NZ', '111'],
  ['NO', '113'],
  ['CH', '144'],
  ['AQ', null],
  ['', null],
  [null, null],
])('gives the region %j the ambulance number %j without a time zone', (regionCode, expected) => {
  expect(getEmergencyNumber(regionCode, null)).toBe(expected);
});

it.each([
  ['GB', 'America/Chicago', '911'],
  ['GB', 'America/Indiana/Knox', '911'],
  ['GB', 'US/Pacific', '911'],
  ['US', 'Europe/London', '999'],
  ['US', 'Europe/Oslo', '113'],
  ['DE', 'Europe/Zurich', '144'],
  ['GB', 'Asia/Calcutta', '112'],
  ['PT', 'America/Bahia', '192'],
  ['ES', 'America/Bahia_Banderas', '911'],
  [null, 'Australia/Perth', '000'],
])('overrides the region %j in %s with %s', (regionCode, timeZone, expected) => {
  expect(getEmergencyNumber(regionCode, timeZone)).toBe(expected);
});

it.each(['Africa/Nairobi', 'America/Bogota', 'Europe/Belgrade'])(
  'gives no number in %s, whose ambulance number is not listed',
  (timeZone) => {
    expect(getEmergencyNumber('US', timeZone)).toBeNull();
  },
);

it.each(['UTC', 'GMT+01:00', 'Etc/GMT-1'])('uses the region in the fixed offset %s', (timeZone) => {
  expect(getEmergencyNumber('GB', timeZone)).toBe('999');
});
