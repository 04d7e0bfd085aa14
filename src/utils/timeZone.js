import lookUpTimeZone from '@photostructure/tz-lookup';

const MS_PER_MINUTE = 60_000;
// Hermes uses the phone's time zone database, which can lack these names. Each replacement is
// an older name of the zone or, for the first two, an older zone with the same current rules.
const COMPATIBLE_ZONE_NAMES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};
const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: COMPATIBLE_ZONE_NAMES[timeZone] ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // RangeError: the phone's time zone database is older than this zone name.
    return null;
  }
}

/** The IANA time zone name of a place. */
export function getPlaceTimeZone(place) {
  return place.timeZone ?? lookUpTimeZone(place.lat, place.lon);
}

/** Minutes east of UTC in `timeZone` at `unixMs`, or null if the phone does not know the zone. */
export function getZoneOffsetMinutes(timeZone, unixMs) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) return null;

  // Hermes on iOS has faults in formatToParts and timeZoneName, so the digits are parsed instead.
  const minuteStartMs = Math.floor(unixMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const digitGroups = formatter.format(minuteStartMs).match(/\d+/g);
  const [month, day, year, hour, minute] = digitGroups.map(Number);
  // With hour12: false, some engines write midnight as hour 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs) / MS_PER_MINUTE;
}
