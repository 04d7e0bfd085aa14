import { Fragment, memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { addScaledVector, normalizeVector, scaleVector } from '../../astronomy';
import { createCirclePath, createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatStarName } from '../../content/skyObjects';
import { sampleRange } from '../../utils/ranges';
import { Globe } from '../parts/Globe';
import { createOrthographicView } from '../parts/orthographicView';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { computePoleDirection } from './poleDriftModel';

const WIDTH = 160;
const HEIGHT = 136;
const CENTER = { x: 83, y: 96 };
const GLOBE_RADIUS = 29;
const AXIS_LENGTH = 76;
const SUN_DIRECTION = normalizeVector([-0.7, 0.1, 0.7]);
// The cosine of the obliquity.
const CONE_HEIGHT = 0.917;
// One turn of the axis.
const CONE_YEARS = [-12900, 12900];

/** Views Earth from a little above the J2000 equinox, with the pole of `sky` at the top. */
function createEarthView(sky) {
  return createOrthographicView({
    center: CENTER,
    radius: AXIS_LENGTH,
    viewerDirection: normalizeVector(addScaledVector([1, 0, 0], sky.center, 0.33)),
    up: sky.center,
  });
}

export function PrecessingEarth({ sky, pole }) {
  const { t } = useTranslation('widgets');
  const { colors } = useTheme();
  const view = useMemo(() => createEarthView(sky), [sky]);
  const tip = view.projectVector(pole);
  const base = view.projectVector(scaleVector(pole, GLOBE_RADIUS / AXIS_LENGTH));
  return (
    <WidgetCanvas
      width={WIDTH}
      height={HEIGHT}
      label={t('poleDrift.earthDescription')}
      background={<AxisCone sky={sky} view={view} />}
    >
      <Globe
        {...CENTER}
        radius={GLOBE_RADIUS}
        axis={view.convertToView(scaleVector(pole, sky.hemisphere === 'north' ? 1 : -1))}
        axisRatio={1.25}
        sunDirection={SUN_DIRECTION}
        facingLongitudeDeg={25}
      />
      <Path
        d={createLinePath([base, tip]) + createCirclePath(tip, 2.3)}
        fill={colors.accentText}
        stroke={colors.accentText}
        strokeWidth={1.8}
      />
      <ConeLandmarks sky={sky} view={view} />
    </WidgetCanvas>
  );
}

/** The plane of Earth's orbit, and the cone that the axis sweeps above it. */
const AxisCone = memo(function AxisCone({ sky, view }) {
  const { colors } = useTheme();
  const projectYear = (year) => view.projectVector(computePoleDirection(year, sky.hemisphere));
  const rim = sampleRange(...CONE_YEARS, 48, projectYear);
  const rimByX = rim.slice().sort((a, b) => a.x - b.x);
  return (
    <>
      <Ellipse
        cx={CENTER.x}
        cy={CENTER.y}
        rx={62}
        ry={19}
        fill={colors.constellation}
        fillOpacity={0.08}
        stroke={colors.constellation}
        strokeOpacity={0.25}
      />
      <Path
        d={createPolygonPath([rimByX[0], CENTER, rimByX.at(-1)])}
        fill={colors.amber}
        fillOpacity={0.1}
      />
      <Path d={createPolygonPath(rim)} fill={colors.nightSky} stroke={colors.amberBorder} />
    </>
  );
});

const ConeLandmarks = memo(function ConeLandmarks({ sky, view }) {
  const { colors } = useTheme();
  const rimCenterY = view.projectVector(scaleVector(sky.center, CONE_HEIGHT)).y;
  return sky.landmarks.map(({ star, year }) => {
    const { x, y } = view.projectVector(computePoleDirection(year, sky.hemisphere));
    const side = Math.abs(x - CENTER.x) < 22 ? 0 : Math.sign(x - CENTER.x);
    return (
      <Fragment key={star.hip}>
        <Circle cx={x} cy={y} r={1.8} fill={colors.amber} />
        <SvgLabel
          x={x + 5 * side}
          y={side === 0 ? y + (y < rimCenterY ? -9 : 9) : y}
          size={9.5}
          hasHalo
          anchor={['end', 'middle', 'start'][side + 1]}
        >
          {formatStarName(star)}
        </SvgLabel>
      </Fragment>
    );
  });
});
