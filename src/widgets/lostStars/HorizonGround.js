import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatDegrees } from '../../utils/formatSky';
import { Illustration } from '../parts/Illustration';
import { LANDSCAPES } from './landscapes';
import { PICTURE_HEIGHT, computeAltitudeOffset } from './lostStarsModel';

const SCALE_ALTITUDES_DEG = [-30, -20, -10, 10, 20, 30, 40];
const TICK_MARGIN = 12;

/** The land of `sighting`, with the horizon at y = 0. */
export const HorizonGround = memo(function HorizonGround({ sighting, isMonumentBuilt }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const { terrainLayers, builtLayers, unbuiltLayers } = LANDSCAPES[sighting.monumentId];
  return (
    <>
      <Illustration layers={terrainLayers} />
      <Illustration layers={isMonumentBuilt ? builtLayers : unbuiltLayers} />
      <SvgLabel x={12} y={11} size={10} anchor="start" hasHalo>
        {t('hiddenSky')}
      </SvgLabel>
    </>
  );
});

const AltitudeTick = memo(function AltitudeTick({ altitudeDeg, y }) {
  const { colors } = useTheme();
  return (
    <>
      <Path d={`M314 ${y}h6`} stroke={colors.constellation} />
      <SvgLabel x={311} y={y} size={9} anchor="end" color="text" fillOpacity={0.8} hasRedModeHalo>
        {formatDegrees(altitudeDeg)}
      </SvgLabel>
    </>
  );
});

/** Ticks from the horizon at y = 0. It omits those that the picture would clip at `horizonY`. */
export function AltitudeScale({ sighting, horizonY }) {
  return SCALE_ALTITUDES_DEG.map((altitudeDeg) => ({
    altitudeDeg,
    y: -computeAltitudeOffset(sighting, altitudeDeg),
  }))
    .filter(({ y }) => horizonY + y > TICK_MARGIN && horizonY + y < PICTURE_HEIGHT - TICK_MARGIN)
    .map((tick) => <AltitudeTick key={tick.altitudeDeg} {...tick} />);
}
