import { DEG_TO_RAD, normalizeSignedDegrees } from '../astronomy';
import { normalizeSearchText } from '../utils/searchText';
import cityAliases from './cityAliases.json';

const MAX_RESULT_COUNT = 20;
// About 50 km.
const MAX_NEARBY_DISTANCE_DEG = 0.45;

let cities = null;

/** A postal code that begins its region's name, such as "CA", matches without an alias. */
function listRegionAliases(regionName) {
  return cityAliases.regions[regionName] ?? [];
}

/** Puts a space before every word of `names`, so that " word" matches only the start of a word. */
function createSearchText(names) {
  return names.map((name) => ` ${normalizeSearchText(name)}`).join('');
}

/** The catalogue, largest city first. It is loaded on first use, to keep it out of the launch. */
function getCities() {
  if (!cities) {
    const { regions, timeZones, rows } = require('./generated/cities.json');
    const regionSearchTexts = regions.map((region) =>
      createSearchText([region, ...region.split(', ').flatMap(listRegionAliases)]),
    );
    cities = rows.map(([name, regionIndex, lat, lon, timeZoneIndex], index) => {
      const searchNames = [name, ...(cityAliases.cities[name] ?? [])].map(normalizeSearchText);
      const timeZone = timeZones[timeZoneIndex];
      return {
        place: { id: `city:${index}`, name, lat, lon, elevationM: 0, source: 'manual', timeZone },
        region: regions[regionIndex],
        searchNames,
        nameSearchText: ` ${searchNames.join(' ')}`,
        // `region` omits a province that has the city's own name, such as New York.
        regionSearchText:
          regionSearchTexts[regionIndex] + createSearchText(listRegionAliases(name)),
      };
    });
  }
  return cities;
}

/** Returns { lat, lon } of the `count` largest cities, without building the search index. */
export function listLargestCityLocations(count) {
  const { rows } = require('./generated/cities.json');
  return rows.slice(0, count).map(([, , lat, lon]) => ({ lat, lon }));
}

// Spellings that people type and the catalogue does not use.
const QUERY_WORD_VARIANTS = new Map([
  ['saint', ['saint', 'st ']],
  ['st', ['st', 'saint']],
  ['fort', ['fort', 'ft ']],
  ['mount', ['mount', 'mt ']],
]);

/** Returns [{ place, region }] for text such as "sao paulo" or "Portland, Maine", best first. */
export function searchCities(query) {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return [];
  const prefixesByWord = searchText
    .split(' ')
    .map((word) => (QUERY_WORD_VARIANTS.get(word) ?? [word]).map((variant) => ` ${variant}`));
  const hasWord = (text, prefixes) => prefixes.some((prefix) => text.includes(prefix));

  // Exact names, then names with the first word of the query, then matches by region alone.
  const matchesByRank = [[], [], []];
  for (const city of getCities()) {
    const text = city.nameSearchText + city.regionSearchText;
    if (!prefixesByWord.every((prefixes) => hasWord(text, prefixes))) continue;
    if (city.searchNames.includes(searchText)) matchesByRank[0].push(city);
    else matchesByRank[hasWord(city.nameSearchText, prefixesByWord[0]) ? 1 : 2].push(city);
  }
  return matchesByRank.flat().slice(0, MAX_RESULT_COUNT);
}

/** The Place of the nearest city within about 50 km, or null. */
export function findNearestCity({ lat, lon }) {
  const longitudeScale = Math.cos(lat * DEG_TO_RAD);
  let nearest = { place: null, distanceDeg: MAX_NEARBY_DISTANCE_DEG };
  for (const { place } of getCities()) {
    const eastDeg = normalizeSignedDegrees(place.lon - lon) * longitudeScale;
    const distanceDeg = Math.hypot(place.lat - lat, eastDeg);
    if (distanceDeg < nearest.distanceDeg) nearest = { place, distanceDeg };
  }
  return nearest.place;
}
