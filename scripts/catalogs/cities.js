const lookUpTimeZone = require('@photostructure/tz-lookup');

const { resolveSourcePath } = require('./files');
const { roundDecimals } = require('./positions');

// Names that the source misspells, or that are no longer in use.
const NAME_CORRECTIONS = {
  'Ad Damman': 'Dammam',
  Århus: 'Aarhus',
  Banghazi: 'Benghazi',
  Dnipropetrovsk: 'Dnipro',
  Jullundur: 'Jalandhar',
  Lvov: 'Lviv',
  Mudangiang: 'Mudanjiang',
  Piraiévs: 'Piraeus',
  Rangoon: 'Yangon',
  Sevastapol: 'Sevastopol',
  Shenyeng: 'Shenyang',
  Shijianzhuang: 'Shijiazhuang',
  Ujungpandang: 'Makassar',
  Vishakhapatnam: 'Visakhapatnam',
};

/**
 * The source's zones predate several zone changes, and the boundary look-up errs near borders.
 * The look-up is used when its zone belongs to the city's country.
 */
function selectTimeZone({ lat, lng, iso2, timezone }) {
  const boundaryZone = lookUpTimeZone(lat, lng);
  if (!timezone) return boundaryZone;
  if (!/^[A-Z]{2}$/.test(iso2)) return timezone;
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: boundaryZone }).resolvedOptions();
  return new Intl.Locale(`und-${iso2}`).timeZones.includes(timeZone) ? boundaryZone : timezone;
}

function formatRegion({ city, province, country }) {
  // A question mark is a letter that the source failed to encode.
  const hasProvince = province && !province.includes(city) && !province.includes('?');
  return hasProvince ? `${province}, ${country}` : country;
}

/** Returns rows of [name, regionIndex, lat, lon, timeZoneIndex], largest population first. */
function buildCities() {
  const cities = require(resolveSourcePath('package/data/cityMap.json'))
    .toSorted((first, second) => second.pop - first.pop)
    .map((city) => ({ ...city, region: formatRegion(city), timeZone: selectTimeZone(city) }));
  const regions = [...new Set(cities.map((city) => city.region))];
  const timeZones = [...new Set(cities.map((city) => city.timeZone))];
  const rows = cities.map(({ city, region, lat, lng, timeZone }) => [
    NAME_CORRECTIONS[city] ?? city,
    regions.indexOf(region),
    roundDecimals(lat, 2),
    roundDecimals(lng, 2),
    timeZones.indexOf(timeZone),
  ]);
  return { regions, timeZones, rows };
}

module.exports = { buildCities };
