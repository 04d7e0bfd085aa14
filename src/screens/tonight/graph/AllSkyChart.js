import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  RAD_TO_DEG,
  addScaledVector,
  createAstronomicalTime,
  normalizeVector,
} from '../../../astronomy';
import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
} from '../../../astronomy/night/night';
import { computeAltitude } from '../../../astronomy/riseSet';
import { computeLimitingMagnitude } from '../../../astronomy/visibility';
import { getBodyColor } from '../../../components/planetArt';
import { StarChart } from '../../../components/StarChart';
import { createAllSkyProjection } from '../../../components/starChart/chartProjection';
import { MoonFigure } from '../../../components/svg/MoonFigure';
import { useStyles } from '../../../components/ThemeContext';
import { getConstellation } from '../../../content/constellations';
import { getSkyObject } from '../../../content/skyObjects';
import { formatClockTime } from '../../../utils/formatTime';
import { getSkyLight } from './skyLight';

const COMPASS_MARGIN = 16;
const MAGNITUDE_LIMIT = 3.8;
const MOON_RADIUS = 7;
const SUN_RADIUS = 6;
const PLANET_RADIUS = 2.8;
// Only the best-known figures stay legible at this scale.
const FIGURE_IDS = 'Aql Aur Boo Cas CMa Cru Cyg Gem Gru Leo Ori Peg Sco Tau UMa'.split(' ');
const FIGURE_LINES = FIGURE_IDS.flatMap((id) => getConstellation(id).lines);

/** The Moon, lit from the direction that the great circle to the Sun takes on the chart. */
function ChartMoon({ projection, direction, sunDirection, illuminatedFraction }) {
  const point = projection.projectFrameVector(direction);
  const sunward = projection.projectFrameVector(
    normalizeVector(addScaledVector(direction, sunDirection, 0.01)),
  );
  const brightLimbAngleDeg = Math.atan2(sunward.x - point.x, point.y - sunward.y) * RAD_TO_DEG;
  return (
    <MoonFigure
      {...point}
      radius={MOON_RADIUS}
      illuminatedFraction={illuminatedFraction}
      brightLimbAngleDeg={brightLimbAngleDeg}
    />
  );
}

/** The chart's disc, shown until its stars are drawn. */
export function BlankSkyChart() {
  const styles = useStyles(createStyles);
  return <View style={styles.blankDisc} />;
}

export const AllSkyChart = memo(function AllSkyChart({
  summary: { night, moon, planets },
  jdUt,
  size,
}) {
  const { t } = useTranslation('tonight');
  const time = createAstronomicalTime(jdUt);
  const projection = createAllSkyProjection({
    size,
    time,
    observer: night.place,
    margin: COMPASS_MARGIN,
  });
  const { zenithColor, horizonColor } = getSkyLight(night, jdUt);
  const sunDirection = normalizeVector(night.sunTrack(jdUt));
  const moonDirection = normalizeVector(moon.track(jdUt));
  const sunAltitudeDeg = computeAltitude(sunDirection);

  const markers = [{ id: 'sun', track: night.sunTrack }, ...(night.isMidnightSun ? [] : planets)]
    .filter(({ track, opticalAid }) => !opticalAid && computeAltitude(track(jdUt)) > 0)
    .map(({ id, track }) => ({
      point: projection.projectFrameVector(normalizeVector(track(jdUt))),
      radius: id === 'sun' ? SUN_RADIUS : PLANET_RADIUS,
      color: getBodyColor(id),
      label: getSkyObject(id).name,
    }));

  return (
    <StarChart
      label={t('graph.chart', { time: formatClockTime(jdUt, night.place) })}
      projection={projection}
      markers={markers}
      magnitudeLimit={Math.min(MAGNITUDE_LIMIT, computeLimitingMagnitude(sunAltitudeDeg))}
      lines={sunAltitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG ? FIGURE_LINES : undefined}
      hasConstellationLines={false}
      hasMilkyWay={sunAltitudeDeg < NAUTICAL_TWILIGHT_ALTITUDE_DEG}
      zenithColor={zenithColor}
      horizonColor={horizonColor}
    >
      {computeAltitude(moonDirection) > 0 && (
        <ChartMoon
          projection={projection}
          direction={moonDirection}
          sunDirection={sunDirection}
          illuminatedFraction={moon.illuminatedFraction}
        />
      )}
    </StarChart>
  );
});

const createStyles = ({ colors }) => ({
  blankDisc: {
    flex: 1,
    margin: COMPASS_MARGIN,
    borderRadius: '50%',
    backgroundColor: colors.nightSky,
  },
});
