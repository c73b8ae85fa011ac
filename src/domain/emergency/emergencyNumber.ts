const EU_REGION_CODES =
  'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE'.split(' ');

const AMBULANCE_SERVICES = [
  { phoneNumber: '911', regionCodes: ['US', 'CA', 'MX'] },
  { phoneNumber: '112', regionCodes: [...EU_REGION_CODES, 'NO', 'IS', 'CH', 'IN', 'ZA'] },
  { phoneNumber: '999', regionCodes: ['GB'] },
  { phoneNumber: '000', regionCodes: ['AU'] },
  { phoneNumber: '111', regionCodes: ['NZ'] },
  { phoneNumber: '995', regionCodes: ['SG'] },
  { phoneNumber: '119', regionCodes: ['JP'] },
  { phoneNumber: '192', regionCodes: ['BR'] },
];

/** Returns the number to call from a mobile phone in an ISO 3166-1 region, or null if unknown. */
export function getEmergencyNumber(regionCode: string | null): string | null {
  if (regionCode === null) return null;
  const service = AMBULANCE_SERVICES.find(({ regionCodes }) =>
    regionCodes.includes(regionCode.toUpperCase()),
  );
  return service?.phoneNumber ?? null;
}
