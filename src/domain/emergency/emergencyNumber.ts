import { BRAZIL_TIME_ZONES, EU_TIME_ZONES, NORTH_AMERICA_TIME_ZONES } from './timeZones';

const EU_REGION_CODES =
  'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE'.split(' ');

/** A name in `timeZones` also covers the zones under it: `Australia` covers `Australia/Perth`. */
const AMBULANCE_SERVICES = [
  { phoneNumber: '911', regionCodes: ['US', 'CA', 'MX'], timeZones: NORTH_AMERICA_TIME_ZONES },
  { phoneNumber: '112', regionCodes: EU_REGION_CODES, timeZones: EU_TIME_ZONES },
  { phoneNumber: '112', regionCodes: ['IS'], timeZones: ['Atlantic/Reykjavik'] },
  { phoneNumber: '112', regionCodes: ['IN'], timeZones: ['Asia/Kolkata', 'Asia/Calcutta'] },
  { phoneNumber: '112', regionCodes: ['ZA'], timeZones: ['Africa/Johannesburg'] },
  { phoneNumber: '113', regionCodes: ['NO'], timeZones: ['Europe/Oslo'] },
  { phoneNumber: '144', regionCodes: ['CH'], timeZones: ['Europe/Zurich'] },
  { phoneNumber: '999', regionCodes: ['GB'], timeZones: ['Europe/London'] },
  { phoneNumber: '000', regionCodes: ['AU'], timeZones: ['Australia'] },
  { phoneNumber: '111', regionCodes: ['NZ'], timeZones: ['Pacific/Auckland', 'Pacific/Chatham'] },
  { phoneNumber: '995', regionCodes: ['SG'], timeZones: ['Asia/Singapore'] },
  { phoneNumber: '119', regionCodes: ['JP'], timeZones: ['Asia/Tokyo'] },
  { phoneNumber: '192', regionCodes: ['BR'], timeZones: BRAZIL_TIME_ZONES },
];

const FIXED_OFFSET_TIME_ZONE = /^(Etc\/|GMT|UTC)/;

/**
 * Returns the ambulance number for a mobile phone, or null if unknown. The IANA `timeZone` decides,
 * because it follows the phone's location. The ISO 3166-1 `regionCode` is a formatting preference,
 * which Android takes from the language, so it counts only when `timeZone` names no location.
 */
export function getEmergencyNumber(
  regionCode: string | null,
  timeZone: string | null,
): string | null {
  const hasLocation = timeZone !== null && !FIXED_OFFSET_TIME_ZONE.test(timeZone);
  const service = AMBULANCE_SERVICES.find(({ regionCodes, timeZones }) =>
    hasLocation
      ? timeZones.some((name) => timeZone === name || timeZone.startsWith(`${name}/`))
      : regionCodes.some((code) => code === regionCode?.toUpperCase()),
  );
  return service?.phoneNumber ?? null;
}
