import { G, Path } from 'react-native-svg';

import { interpolateLinear } from '../../astronomy';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { mixColors, parseHexColor } from '../../utils/hexColor';
import { Illustration } from '../parts/Illustration';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { computeNileState } from './egyptianModel';
import {
  BOAT_LAYERS,
  CROP_ROWS,
  DESERT_LAYERS,
  FIELD_PATH,
  FIELD_TOP_Y,
  HEIGHT,
  RIVER_LAYERS,
  SIRIUS_LAYERS,
} from './nileArt';

const LOW_WATER_Y = 170;
const COLORS = { greenCrop: '#5fb856', ripeCrop: '#f0c452' };

/** The river and its fields at dawn, `naturalYearFraction` of a year after the flood began. */
export function NileScene({ naturalYearFraction, hasSirius, title, label }) {
  const { greenCrop, ripeCrop } = usePalette(COLORS);
  const { waterLevel, cropHeight, ripeness } = computeNileState(naturalYearFraction);
  const waterY = interpolateLinear(LOW_WATER_Y, FIELD_TOP_Y, waterLevel);
  const cropColor = mixColors(parseHexColor(greenCrop), parseHexColor(ripeCrop), ripeness);

  return (
    <WidgetCanvas
      height={HEIGHT}
      label={label}
      background={<Illustration layers={DESERT_LAYERS} />}
    >
      {hasSirius && <Illustration layers={SIRIUS_LAYERS} />}
      {cropHeight > 0.01 && (
        <>
          <Path d={FIELD_PATH} fill={cropColor} fillOpacity={0.4 * cropHeight} />
          {CROP_ROWS.map(({ y, scale, path }) => (
            <Path
              key={y}
              d={path}
              transform={`translate(0 ${y}) scale(${scale} ${scale * cropHeight})`}
              fill={cropColor}
            />
          ))}
        </>
      )}
      <G transform={`translate(0 ${waterY})`}>
        <Illustration layers={RIVER_LAYERS} />
      </G>
      <G transform={`translate(92 ${(waterY + HEIGHT) / 2 + 2})`}>
        <Illustration layers={BOAT_LAYERS} />
      </G>
      <SvgLabel x={12} y={17} anchor="start" color="text" hasRedModeHalo>
        {title}
      </SvgLabel>
    </WidgetCanvas>
  );
}
