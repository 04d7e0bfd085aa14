import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { convertToCalendarDate } from '../../astronomy';
import { GradientPath } from '../../components/svg/GradientPath';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import coastlineRings from '../../content/generated/mapCoastlines.json';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import {
  GRATICULE_PATH,
  MAP_HEIGHT,
  MAP_OUTLINE_PATH,
  createRingPath,
  createTrackPath,
  projectLocation,
} from './mapProjection';
import { SAROS_MONTH_COUNT, computeNewMoon } from './sarosModel';

const COLORS = {
  polarOcean: '#0c1a44',
  ocean: '#123672',
  polarLand: '#56789a',
  land: '#3a7a6c',
  coast: '#9fdcc8',
};
// The offset of each year from its track's midpoint, by saros count.
const YEAR_OFFSETS = [
  { x: -20, y: 14 },
  { x: -8, y: -14 },
  { x: -8, y: -17 },
  { x: -36, y: -21 },
];

const projectMidpoint = (track) => projectLocation(track[(track.length - 1) / 2]);

function SeriesMap() {
  const { polarOcean, ocean, polarLand, land, coast, constellation, text } = usePalette(COLORS);
  return (
    <>
      <Path
        d={MAP_OUTLINE_PATH}
        fill="none"
        stroke={constellation}
        strokeOpacity={0.1}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <GradientPath
        d={MAP_OUTLINE_PATH}
        colors={[polarOcean, ocean, polarOcean]}
        stroke={constellation}
        strokeOpacity={0.55}
        strokeWidth={0.7}
      />
      <Path
        d={GRATICULE_PATH}
        fill="none"
        stroke={constellation}
        strokeOpacity={0.18}
        strokeWidth={0.5}
      />
      <GradientPath
        d={coastlineRings.map(createRingPath).join('')}
        colors={[polarLand, land, land, land, land, polarLand]}
        stroke={coast}
        strokeOpacity={0.4}
        strokeWidth={0.35}
        strokeLinejoin="round"
      />
      {YEAR_OFFSETS.map((offset, sarosCount) => {
        const { jdUt, track } = computeNewMoon(sarosCount * SAROS_MONTH_COUNT);
        const { x, y } = projectMidpoint(track);
        return (
          <G key={sarosCount}>
            <Path
              d={createTrackPath(track)}
              fill="none"
              stroke={text}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeDasharray="0.1 2.6"
            />
            <SvgLabel x={x + offset.x} y={y + offset.y} size={10} color="text" hasHalo>
              {convertToCalendarDate(jdUt).year}
            </SvgLabel>
          </G>
        );
      })}
    </>
  );
}

/** The central line `track`, over those of four successive eclipses of one saros series. */
export function EclipseMap({ track }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const { amber, background } = usePalette(COLORS);
  const path = createTrackPath(track);
  const midpoint = track.length > 0 && projectMidpoint(track);
  return (
    <WidgetCanvas height={MAP_HEIGHT} label={t('map')} background={<SeriesMap />}>
      {midpoint && (
        <G fill="none" stroke={amber} strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} strokeWidth={7} strokeOpacity={0.22} />
          <Path d={path} strokeWidth={2.2} />
          <Circle cx={midpoint.x} cy={midpoint.y} r={4} fill={background} strokeWidth={1.5} />
        </G>
      )}
    </WidgetCanvas>
  );
}
