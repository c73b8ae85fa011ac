function splitNames(names: string): string[] {
  return names.trim().split(/\s+/);
}

/** The US, Canada and Mexico. Each list follows IANA's zone.tab, plus older names still in use. */
export const NORTH_AMERICA_TIME_ZONES = splitNames(`
  America/Adak America/Anchorage America/Atikokan America/Bahia_Banderas America/Blanc-Sablon
  America/Boise America/Cambridge_Bay America/Cancun America/Chicago America/Chihuahua
  America/Ciudad_Juarez America/Coral_Harbour America/Creston America/Dawson America/Dawson_Creek
  America/Denver America/Detroit America/Edmonton America/Fort_Nelson America/Glace_Bay
  America/Goose_Bay America/Halifax America/Hermosillo America/Indiana America/Indianapolis
  America/Inuvik America/Iqaluit America/Juneau America/Kentucky America/Los_Angeles
  America/Louisville America/Matamoros America/Mazatlan America/Menominee America/Merida
  America/Metlakatla America/Mexico_City America/Moncton America/Monterrey America/Montreal
  America/New_York America/Nome America/North_Dakota America/Ojinaga America/Phoenix
  America/Rankin_Inlet America/Regina America/Resolute America/Sitka America/St_Johns
  America/Swift_Current America/Tijuana America/Toronto America/Vancouver America/Whitehorse
  America/Winnipeg America/Yakutat America/Yellowknife Canada Mexico Pacific/Honolulu US
`);

export const EU_TIME_ZONES = splitNames(`
  Africa/Ceuta Asia/Famagusta Asia/Nicosia Atlantic/Azores Atlantic/Canary Atlantic/Madeira
  Europe/Amsterdam Europe/Athens Europe/Berlin Europe/Bratislava Europe/Brussels Europe/Bucharest
  Europe/Budapest Europe/Busingen Europe/Copenhagen Europe/Dublin Europe/Helsinki Europe/Lisbon
  Europe/Ljubljana Europe/Luxembourg Europe/Madrid Europe/Malta Europe/Mariehamn Europe/Nicosia
  Europe/Paris Europe/Prague Europe/Riga Europe/Rome Europe/Sofia Europe/Stockholm Europe/Tallinn
  Europe/Vienna Europe/Vilnius Europe/Warsaw Europe/Zagreb
`);

export const BRAZIL_TIME_ZONES = splitNames(`
  America/Araguaina America/Bahia America/Belem America/Boa_Vista America/Campo_Grande
  America/Cuiaba America/Eirunepe America/Fortaleza America/Maceio America/Manaus America/Noronha
  America/Porto_Velho America/Recife America/Rio_Branco America/Santarem America/Sao_Paulo Brazil
`);
