import { applyRefraction, convertVectorToEquatorial } from '../astronomy';
import { computeTransitAltitude } from '../astronomy/diurnalCircle';
import {
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  createNight,
  findTonightIndex,
} from '../astronomy/night/night';
import { findViewing } from '../astronomy/night/viewing';
import { createStarTrack } from '../astronomy/tracks';
import { i18n } from '../localization/i18n';
import { formatDayMonth } from '../utils/formatTime';
import { computeFigureFieldOfView } from './objectCamera';
import { computeFigureCenter } from './skyObjects';
import viewingPlaces from './viewingPlaces.json';

const t = i18n.getFixedT(null, 'beginner', 'skyCaptions');

const MIN_CENTER_ALTITUDE_DEG = 10;
const SEARCH_STEP_DAYS = 14;
const SEARCH_SPAN_DAYS = 365;

/** Returns { view, isTonight } for the first sampled night with the centre high enough, or null. */
function findViewingNight({ raDeg, decDeg }, place, nowJdUt) {
  if (computeTransitAltitude(decDeg, place.lat) < MIN_CENTER_ALTITUDE_DEG) return null;
  const tonightIndex = findTonightIndex(nowJdUt, place);
  for (let offsetDays = 0; offsetDays < SEARCH_SPAN_DAYS; offsetDays += SEARCH_STEP_DAYS) {
    const night = createNight(tonightIndex + offsetDays, place);
    const track = createStarTrack({ raJ2000: raDeg, decJ2000: decDeg }, night.midnightJdUt, place);
    const { visibleIntervals, bestView } = findViewing(
      track,
      night,
      NAUTICAL_TWILIGHT_ALTITUDE_DEG,
    );
    if (visibleIntervals.length > 0 && bestView.altitudeDeg >= MIN_CENTER_ALTITUDE_DEG) {
      return { view: bestView, isTonight: offsetDays === 0 };
    }
  }
  return null;
}

/**
 * Returns the sky preset that shows the figure `lines` in a dark sky: tonight at `homePlace`, else
 * on a later night there, else from the figure's own hemisphere. A caption explains the last two.
 */
export function createFigurePreset(lines, { homePlace, nowJdUt, viewport }) {
  const center = convertVectorToEquatorial(computeFigureCenter(lines, nowJdUt));
  const createPreset = ({ jdUt, azimuthDeg, altitudeDeg }) => {
    const sightLine = { azDeg: azimuthDeg, altDeg: applyRefraction(altitudeDeg) };
    const fovDeg = computeFigureFieldOfView(lines, jdUt, viewport);
    return { jd: jdUt, ...sightLine, fovDeg, sightLine };
  };

  const homeNight = findViewingNight(center, homePlace, nowJdUt);
  if (homeNight?.isTonight) return createPreset(homeNight.view);
  if (homeNight) {
    const date = formatDayMonth(homeNight.view.jdUt, homePlace);
    return { ...createPreset(homeNight.view), caption: t('laterNight', { date }) };
  }
  const place = center.decDeg < 0 ? viewingPlaces.south : viewingPlaces.north;
  const { view } = findViewingNight(center, place, nowJdUt);
  return { ...createPreset(view), place, caption: t('otherPlace', { place: place.name }) };
}
