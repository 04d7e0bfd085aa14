// SVG paths of the Earth in the equirectangular projection: x is the longitude and y is minus the
// latitude. The data loads on first use, to keep it out of the launch.
import { listLargestCityLocations } from '../content/cities';
import { createPolygonPath, formatPoint } from './svg/paths';

const LIT_CITY_COUNT = 2500;

let landPath = null;
let cityLightPath = null;

export const projectLocation = ({ lat, lon }) => ({ x: lon, y: -lat });

/** A ring that crosses the antimeridian continues east of it, instead of spanning the map. */
function projectRing(ring) {
  const isCrossing = ring.some(([lon], index) => Math.abs(lon - ring.at(index - 1)[0]) > 180);
  return ring.map(([lon, lat]) =>
    projectLocation({ lat, lon: isCrossing && lon < -90 ? lon + 360 : lon }),
  );
}

/** Returns all land except Antarctica. */
export function getLandPath() {
  landPath ??= require('../content/generated/mapCoastlines.json')
    .filter(([[, lat]]) => lat > -60)
    .map((ring) => createPolygonPath(projectRing(ring)))
    .join('');
  return landPath;
}

/** Returns one dot for each of the largest cities, to be stroked with round caps. */
export function getCityLightPath() {
  cityLightPath ??= listLargestCityLocations(LIT_CITY_COUNT)
    .map((location) => `M${formatPoint(projectLocation(location))}h.01`)
    .join('');
  return cityLightPath;
}
