// The Wagner VI projection of the whole Earth. A location is { lat, lon } in degrees.
import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';

export const MAP_HEIGHT = 158;

const UNITS_PER_DEGREE = 0.8;

export function projectLocation({ lat, lon }) {
  return {
    x: CANVAS_WIDTH / 2 + UNITS_PER_DEGREE * lon * Math.sqrt(1 - 3 * (lat / 180) ** 2),
    y: MAP_HEIGHT / 2 - UNITS_PER_DEGREE * lat,
  };
}

/** Splits `locations` into runs that do not cross the antimeridian. */
export function splitAtAntimeridian(locations) {
  const runs = [];
  locations.forEach((location, index) => {
    if (index === 0 || Math.abs(location.lon - locations[index - 1].lon) > 180) runs.push([]);
    runs.at(-1).push(location);
  });
  return runs;
}

export function createTrackPath(locations) {
  return splitAtAntimeridian(locations)
    .map((run) => createLinePath(run.map(projectLocation)))
    .join('');
}

/** Extends both ends of `run` to the map's edge. Ends on opposite edges enclose the south pole. */
function closeRun(run) {
  const [start, end] = [run[0], run.at(-1)].map(({ lat, lon }) => ({
    lat,
    lon: 180 * Math.sign(lon),
  }));
  const poleCorners =
    start.lon === end.lon ? [] : [end, start].map(({ lon }) => ({ lat: -90, lon }));
  return [start, ...run, end, ...poleCorners];
}

/** `ring` is a closed coastline of [lon, lat]. */
export function createRingPath(ring) {
  const [first, ...others] = splitAtAntimeridian(
    [...ring, ring[0]].map(([lon, lat]) => ({ lat, lon })),
  );
  const polygons =
    others.length === 0
      ? [first]
      : [[...others.at(-1), ...first], ...others.slice(0, -1)].map(closeRun);
  return polygons.map((polygon) => createPolygonPath(polygon.map(projectLocation))).join('');
}

const projectMeridian = (lon) => sampleRange(-90, 90, 36, (lat) => projectLocation({ lat, lon }));
const projectParallel = (lat) => [-180, 180].map((lon) => projectLocation({ lat, lon }));

export const MAP_OUTLINE_PATH = createPolygonPath([
  ...projectMeridian(-180),
  ...projectMeridian(180).reverse(),
]);

export const GRATICULE_PATH = [
  ...sampleRange(-150, 150, 10, projectMeridian),
  ...sampleRange(-60, 60, 4, projectParallel),
]
  .map(createLinePath)
  .join('');
