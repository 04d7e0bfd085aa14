import { listLineStars } from '../../content/listLineStars';
import { isAboveHorizon } from '../../content/objectStatus';
import { computeObjectState, isObjectPresent, listSkyObjects } from '../../content/skyObjects';

const MAX_SECTION_LENGTH = 8;
const NAKED_EYE_MAGNITUDE = 4.5;
const BRIGHT_STAR_MAGNITUDE = 2.1;
// A figure whose centre is lower than this is partly below the horizon.
const MIN_FIGURE_ALTITUDE_DEG = 12;

const SECTION_FILTERS = {
  bodies: ({ record }) => record === null,
  stars: ({ kind, record }) =>
    kind === 'supernova' || (kind === 'star' && record.mag <= BRIGHT_STAR_MAGNITUDE),
  constellations: ({ kind, record }) => kind === 'constellation' && record.rank === 1,
  asterisms: ({ kind }) => kind === 'asterism',
  deepSky: ({ kind }) => kind === 'deepSky',
};

/** A figure counts as bright as the mean of its three brightest stars. */
function computeFigureMagnitude(lines) {
  const [first, second = first, third = second] = listLineStars(lines)
    .map(({ mag }) => mag)
    .sort((a, b) => a - b);
  return (first + second + third) / 3;
}

/** Returns [{ sectionId, objectIds }]: the brightest objects of each kind above the horizon. */
export function listObjectsUp(time, observer) {
  function computeVisibility({ id, record }) {
    const state = computeObjectState(id, time, observer);
    return record?.lines
      ? {
          id,
          magnitude: computeFigureMagnitude(record.lines),
          isUp: state.altitudeDeg > MIN_FIGURE_ALTITUDE_DEG && isAboveHorizon(state, observer),
        }
      : { id, magnitude: state.magnitude, isUp: isAboveHorizon(state, observer) };
  }

  return Object.entries(SECTION_FILTERS)
    .map(([sectionId, isMember]) => ({
      sectionId,
      objectIds: listSkyObjects()
        .filter((object) => isMember(object) && isObjectPresent(object.id, time.jdUt))
        .map(computeVisibility)
        .filter(({ isUp, magnitude }) => isUp && magnitude <= NAKED_EYE_MAGNITUDE)
        .sort((first, second) => first.magnitude - second.magnitude)
        .slice(0, MAX_SECTION_LENGTH)
        .map(({ id }) => id),
    }))
    .filter(({ objectIds }) => objectIds.length > 0);
}
