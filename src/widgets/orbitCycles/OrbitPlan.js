import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { AU_KM } from '../../astronomy';
import { Glow } from '../../components/svg/Glow';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { Globe } from '../parts/Globe';

const ORBIT = { x: 232, y: 76, radius: 64 };
const RULER_Y = 151;
const SUNLIGHT_RING_RADII = [20, 30, 40];
// `side` is the direction from the orbit's centre along x.
const APSIDES = [
  { id: 'near', side: -1, anchor: 'start' },
  { id: 'far', side: 1, anchor: 'end' },
];

/** The static parts behind OrbitPlan: a true circle for comparison, and the distance ruler. */
export function OrbitBackdrop() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const { constellation, nightSky } = useTheme().colors;
  const { x, y, radius } = ORBIT;
  return (
    <>
      <G stroke={constellation} strokeWidth={0.7}>
        <Circle cx={x} cy={y} r={radius} fill={nightSky} strokeDasharray="2 3" />
        <Path
          d={`M${x - radius} ${y}V${RULER_Y}M${x + radius} ${y}V${RULER_Y}`}
          strokeOpacity={0.35}
        />
        <Path
          d={`M${x - radius} ${RULER_Y - 3}v6m0-3h${2 * radius}m0-3v6M${x - 3} ${y}h6m-3-3v6`}
        />
      </G>
      <SvgLabel x={x} y={179} size={10}>
        {t('distanceUnit')}
      </SvgLabel>
    </>
  );
}

/** The Sun at x = 0, with its mark on the ruler. */
const SunMarker = memo(function SunMarker() {
  const { amber } = useTheme().colors;
  return (
    <>
      <Glow x={0} y={ORBIT.y} radius={76} fill={amber} opacity={0.4} />
      <G fill="none" stroke={amber} strokeWidth={0.6}>
        {SUNLIGHT_RING_RADII.map((radius) => (
          <Circle key={radius} cy={ORBIT.y} r={radius} strokeOpacity={160 / radius ** 2} />
        ))}
        <Path d={`M0 ${ORBIT.y}V${RULER_Y}`} strokeOpacity={0.5} />
      </G>
      <Circle cy={RULER_Y} r={2.5} fill={amber} />
      <SunFigure x={0} y={ORBIT.y} radius={9} />
    </>
  );
});

const ApsisGlobes = memo(function ApsisGlobes() {
  return APSIDES.map(({ id, side }) => (
    <Globe
      key={id}
      x={ORBIT.x + side * ORBIT.radius}
      y={ORBIT.y}
      radius={9}
      axis={[0, 1, 0]}
      axisRatio={1}
      sunDirection={[-0.87 * side, 0, 0.5]}
    />
  ));
});

export function OrbitPlan({ eccentricity, exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const { amber } = useTheme().colors;
  const drawnEccentricity = eccentricity * exaggeration;
  const { x, y, radius } = ORBIT;
  return (
    <>
      <Ellipse
        cx={x}
        cy={y}
        rx={radius}
        ry={radius * Math.sqrt(1 - drawnEccentricity ** 2)}
        fill="none"
        stroke={amber}
        strokeWidth={1.4}
      />
      <G transform={`translate(${x - radius * drawnEccentricity} 0)`}>
        <SunMarker />
      </G>
      <ApsisGlobes />
      {APSIDES.map(({ id, side, anchor }) => (
        <SvgLabel key={id} x={x + side * radius} y={165} size={12} anchor={anchor} color="text">
          {t(id, { distance: Math.round(((1 + side * eccentricity) * AU_KM) / 1e6) })}
        </SvgLabel>
      ))}
    </>
  );
}
