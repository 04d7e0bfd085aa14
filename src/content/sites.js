import { FLAT_SKYLINE, interpolateSkyline } from '../astronomy/skyline';
import abuSimbel from './sites/abu-simbel.json';
import ahuAkivi from './sites/ahu-akivi.json';
import angkorWat from './sites/angkor-wat.json';
import cahokia from './sites/cahokia.json';
import callanish from './sites/callanish.json';
import chacoCanyon from './sites/chaco-canyon.json';
import chankillo from './sites/chankillo.json';
import chichenItza from './sites/chichen-itza.json';
import giza from './sites/giza.json';
import gobekliTepe from './sites/gobekli-tepe.json';
import goseck from './sites/goseck.json';
import karnak from './sites/karnak.json';
import machuPicchu from './sites/machu-picchu.json';
import mnajdra from './sites/mnajdra.json';
import newgrange from './sites/newgrange.json';
import stonehenge from './sites/stonehenge.json';
import taosi from './sites/taosi.json';
import teotihuacan from './sites/teotihuacan.json';

const SITES = [
  stonehenge,
  giza,
  chichenItza,
  machuPicchu,
  angkorWat,
  newgrange,
  karnak,
  abuSimbel,
  callanish,
  chacoCanyon,
  chankillo,
  teotihuacan,
  gobekliTepe,
  mnajdra,
  goseck,
  cahokia,
  taosi,
  ahuAkivi,
];

const SITES_BY_ID = new Map(SITES.map((site) => [site.id, site]));

// One Place object per site, so that store selectors return a stable reference.
const PLACES_BY_ID = new Map(
  SITES.map(({ id, name, lat, lon, elevationM, timeZone, skyline }) => [
    id,
    { id, name, lat, lon, elevationM, timeZone, skyline, source: 'site' },
  ]),
);

/** Returns every site in display order, free sites first. */
export function getSites() {
  return SITES;
}

/** Returns the site record, or undefined for an unknown id. */
export function getSite(siteId) {
  return SITES_BY_ID.get(siteId);
}

/** Returns the site record of `place`, or undefined if `place` is not a site. */
export function getPlaceSite(place) {
  return place?.source === 'site' ? getSite(place.id) : undefined;
}

/** Returns the site's Place, or undefined for an unknown id. */
export function getSitePlace(siteId) {
  return PLACES_BY_ID.get(siteId);
}

/** A stored Place has no skyline. This returns the bundled Place if `place` is a site. */
export function resolveStoredPlace(place) {
  return getPlaceSite(place) ? getSitePlace(place.id) : place;
}

/** Returns the apparent skyline altitude in degrees; 0 for a place that is not a site. */
export function getSkylineAltitude({ skyline = FLAT_SKYLINE }, azimuthDeg) {
  return interpolateSkyline(skyline, azimuthDeg);
}
