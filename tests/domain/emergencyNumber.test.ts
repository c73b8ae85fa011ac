import { getEmergencyNumber } from '@/domain/emergency/emergencyNumber';

it.each([
  ['US', '911'],
  ['GB', '999'],
  ['fr', '112'],
  ['AU', '000'],
  ['NZ', '111'],
  ['AQ', null],
  ['', null],
  [null, null],
])('gives the region %j the emergency number %j', (regionCode, expected) => {
  expect(getEmergencyNumber(regionCode)).toBe(expected);
});
