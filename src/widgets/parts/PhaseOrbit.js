import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { computePhaseAppearance } from '../../astronomy/phaseAppearance';
import { computePolarAngleDeg, computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { MoonFigure } from '../../components/svg/MoonFigure';
import { createLinePath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { DragHandle } from './DragHandle';
import { DragSurface } from './DragSurface';
import { Globe } from './Globe';
import { StarBackdrop } from './StarBackdrop';
import { WidgetCanvas } from './WidgetCanvas';

const HEIGHT = 184;
const EARTH = { x: 112, y: 84 };
const ORBIT_RADIUS = 60;
const CLOSE_UP = { x: 256, y: 84, radius: 50 };
const ADJUST_STEP_DEG = 15;
const COLORS = { moonlight: '#c9d6ff', daySide: '#eceef5', nightSide: '#2a2f45' };

const Backdrop = memo(function Backdrop() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const palette = usePalette(COLORS);
  return (
    <>
      <StarBackdrop height={HEIGHT} />
      <SunFigure x={-12} y={EARTH.y} radius={30} />
      <Circle
        cx={EARTH.x}
        cy={EARTH.y}
        r={ORBIT_RADIUS}
        fill="none"
        stroke={palette.constellation}
        strokeOpacity={0.45}
      />
      <Globe
        {...EARTH}
        radius={19}
        axis={[0, 0.4, 0.9165]}
        sunDirection={[-1, 0, 0]}
        axisRatio={1}
      />
      <SvgLabel x={EARTH.x} y={HEIGHT - 12} size={10}>
        {t('fromSpace')}
      </SvgLabel>
      <SvgLabel x={CLOSE_UP.x} y={HEIGHT - 12} size={10}>
        {t('fromGround')}
      </SvgLabel>
    </>
  );
});

/** The Moon's orbit from the north with the Sun at the left, beside the phase that it gives. */
export function PhaseOrbit({ phaseDeg, phaseName, isSouthern, onPhaseChange }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const palette = usePalette(COLORS);
  const appearance = computePhaseAppearance(phaseDeg, isSouthern);
  const [sightStart, sightEnd, moon] = [24, ORBIT_RADIUS - 17, ORBIT_RADIUS].map((radius) =>
    computePolarPoint(EARTH, radius, 180 - phaseDeg),
  );
  const moveMoon = (point) => onPhaseChange(180 - computePolarAngleDeg(EARTH, point));

  return (
    <DragSurface
      testID="phase-orbit"
      label={t('orbit')}
      valueText={phaseName}
      onDragStart={moveMoon}
      onDrag={moveMoon}
      onAdjust={(direction) => onPhaseChange(phaseDeg + direction * ADJUST_STEP_DEG)}
    >
      <WidgetCanvas height={HEIGHT} background={<Backdrop />}>
        <Path
          d={createLinePath([sightStart, sightEnd])}
          stroke={palette.accentText}
          strokeDasharray="2 3"
        />
        <DragHandle {...moon} radius={16} />
        <Circle cx={moon.x} cy={moon.y} r={9} fill={palette.nightSide} />
        <Path d={`M${moon.x} ${moon.y - 9}a9 9 0 0 0 0 18Z`} fill={palette.daySide} />
        <Glow
          {...CLOSE_UP}
          radius={92}
          fill={palette.moonlight}
          opacity={0.2 + 0.8 * appearance.illuminatedFraction}
        />
        <MoonFigure {...CLOSE_UP} {...appearance} />
      </WidgetCanvas>
    </DragSurface>
  );
}
