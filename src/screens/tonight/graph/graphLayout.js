import { clampValue, interpolateLinear } from '../../../astronomy';
import { computeDurationDays } from '../../../astronomy/night/intervals';
import { findUpIntervals } from '../../../astronomy/riseSet';

const LABEL_WIDTH = 54;
const LANE_HEIGHT = 15;
const PLOT_TOP = 16;
const PLOT_PADDING = 5;
const AXIS_HEIGHT = 20;
// Leaves room for the cursor's handle at the end of the night.
const RIGHT_MARGIN = 6;

/** Returns a lane for the Moon, for the dark window, if any, and for each planet that is seen. */
function listLanes({ night, moon, planets, darkness, eveningPlanets, dawnPlanets }) {
  const listedIds = [...eveningPlanets, ...dawnPlanets].map(({ id }) => id);
  const planetLanes = planets
    .filter(({ id, visibleIntervals }) => visibleIntervals.length > 0 || listedIds.includes(id))
    .map((planet) => ({
      ...planet,
      upIntervals: findUpIntervals(planet.id, planet.track, night.place.skyline, night),
    }));
  return [
    night.isMidnightSun && { id: 'sun', upIntervals: [], visibleIntervals: [night] },
    { ...moon, visibleIntervals: moon.upIntervals },
    darkness.darkWindow && { id: 'dark', upIntervals: [], visibleIntervals: [darkness.darkWindow] },
    ...planetLanes,
  ].filter(Boolean);
}

/** Returns the geometry of the dusk-to-dawn graph, in points. */
export function createGraphLayout(summary, width) {
  const { night } = summary;
  const lanes = listLanes(summary).map((lane, index) => ({
    ...lane,
    y: PLOT_TOP + PLOT_PADDING + (index + 0.5) * LANE_HEIGHT,
  }));
  const plot = {
    x: LABEL_WIDTH,
    y: PLOT_TOP,
    width: width - LABEL_WIDTH - RIGHT_MARGIN,
    height: lanes.length * LANE_HEIGHT + 2 * PLOT_PADDING,
  };
  const pointsPerDay = plot.width / computeDurationDays(night);
  const convertTimeToX = (jdUt) => plot.x + (jdUt - night.startJdUt) * pointsPerDay;

  return {
    width,
    height: plot.y + plot.height + AXIS_HEIGHT,
    plot,
    lanes,
    convertTimeToX,
    convertXToTime: (x) =>
      interpolateLinear(
        night.startJdUt,
        night.endJdUt,
        clampValue((x - plot.x) / plot.width, 0, 1),
      ),
    convertIntervalToSpan: (interval) => ({
      x: convertTimeToX(interval.startJdUt),
      width: computeDurationDays(interval) * pointsPerDay,
    }),
  };
}
