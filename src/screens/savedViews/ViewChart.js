import { memo } from 'react';
import { Rect } from 'react-native-svg';

import { DEG_TO_RAD, applyRefraction, clampValue } from '../../astronomy';
import { computeMoonAppearance } from '../../astronomy/moonAppearance';
import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '../../astronomy/night/night';
import { getBodyColor } from '../../components/planetArt';
import { StarChartFigure } from '../../components/StarChart';
import { createHorizonProjection } from '../../components/starChart/chartProjection';
import { MoonFigure } from '../../components/svg/MoonFigure';
import { SkyGradient, computeSkyHexColor } from '../../components/svg/SkyGradient';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgPicture } from '../../components/svg/SvgPicture';
import { useSvgId } from '../../components/svg/useSvgId';
import { getPlaceSite } from '../../content/sites';
import { SiteSilhouette } from './SiteSilhouette';
import { computeViewSky } from './viewSky';

// A narrower chart would hold no stars, and a wider one no recognizable figure.
const FOV_RANGE_DEG = [30, 70];
const MAX_GROUND_FRACTION = 0.12;
const MAGNITUDE_LIMIT = 4.2;
const LUMINARY_RADIUS = 7;
const PLANET_RADIUS = 1.8;
const LUMINARY_IDS = ['sun', 'moon'];

/** A picture of a saved view: its sky colour, stars, Sun, Moon, planets, horizon and site. */
export const ViewChart = memo(function ViewChart({ view, width, height }) {
  const gradientId = useSvgId('sky');
  const { place, azDeg, layers } = view;
  const { time, sun, sunAltitudeDeg, limitingMagnitude, visibleBodies } = computeViewSky(view);
  const fovDeg = clampValue(view.fovDeg, ...FOV_RANGE_DEG);
  const minAltDeg = layers.ground === false ? -90 : (0.5 - MAX_GROUND_FRACTION) * fovDeg;
  const altDeg = Math.max(view.altDeg, minAltDeg);
  const projection = createHorizonProjection({
    width,
    height,
    time,
    observer: place,
    azDeg,
    altDeg,
    fovDeg,
  });
  const projectBody = ({ azimuthDeg, altitudeDeg }) =>
    projection.projectHorizontal(azimuthDeg, applyRefraction(altitudeDeg));
  const moon = visibleBodies.find(({ id }) => id === 'moon');
  const planetMarkers = visibleBodies
    .filter(({ id }) => !LUMINARY_IDS.includes(id))
    .map((body) => ({
      point: projectBody(body),
      radius: PLANET_RADIUS,
      color: getBodyColor(body.id),
    }));
  const horizonY = height / 2 + altDeg * projection.pointsPerDegree;
  const isDark = sunAltitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG;
  const site = layers.ground !== false && getPlaceSite(place);

  return (
    <SvgPicture width={width} height={height}>
      <SkyGradient
        id={gradientId}
        horizonY={horizonY}
        zenithY={horizonY - 90 * projection.pointsPerDegree}
        sunAltitudeDeg={sunAltitudeDeg}
        sunwardFraction={(1 + Math.cos((sun.azimuthDeg - azDeg) * DEG_TO_RAD)) / 2}
      />
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {/* Drawn before the chart, whose ground then covers the lower half of a rising Sun. */}
      {projection.containsPoint(projectBody(sun)) && (
        <SunFigure {...projectBody(sun)} radius={LUMINARY_RADIUS} />
      )}
      <StarChartFigure
        projection={layers.ground === false ? { ...projection, zenith: null } : projection}
        magnitudeLimit={Math.min(MAGNITUDE_LIMIT, limitingMagnitude)}
        markers={planetMarkers}
        hasBackground={false}
        hasCompass={false}
        hasMilkyWay={false}
        hasConstellationLines={isDark && layers.constellationLines !== false}
      >
        {moon && projection.containsPoint(projectBody(moon)) && (
          <MoonFigure
            {...projectBody(moon)}
            {...computeMoonAppearance(time, place)}
            radius={LUMINARY_RADIUS}
            shadowHexColor={computeSkyHexColor(sunAltitudeDeg)}
          />
        )}
      </StarChartFigure>
      {site && (
        <SiteSilhouette
          site={site}
          view={view}
          projection={projection}
          sun={visibleBodies.find(({ id }) => id === 'sun')}
          isDark={isDark}
        />
      )}
    </SvgPicture>
  );
});
