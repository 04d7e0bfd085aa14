import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { computeDistance } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { computeJitter } from '../parts/shapes';
import { GREEK_TEMPLE_PATH } from '../parts/silhouettes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { CLUSTER_STARS, NAMED_STARS, computeHazeLimit } from './pleiadesModel';

const HEIGHT = 280;
// Only the brightest stars light the dust around them.
const NEBULA_MAGNITUDE_LIMIT = 4.2;
const COLORS = {
  zenith: '#050819',
  midSky: '#0c1642',
  lowSky: '#27306b',
  dawn: '#f09a6a',
  nebula: '#4f86ff',
  starlight: '#cfe0ff',
  cloud: '#aab4d6',
  land: '#05060c',
};
const { projectStar } = createEquatorialProjection({
  width: CANVAS_WIDTH,
  height: 240,
  raDeg: 56.66,
  decDeg: 24.13,
  fovDeg: 1.62,
});

const LEFT_LABEL = { offsetX: -13, offsetY: 0, anchor: 'end' };
const RIGHT_LABEL = { offsetX: 12, offsetY: 0, anchor: 'start' };
const LOWER_LABEL = { offsetX: 0, offsetY: 21, anchor: 'middle' };
const LABEL_PLACEMENTS = {
  alcyone: { offsetX: 0, offsetY: -22, anchor: 'middle' },
  atlas: LOWER_LABEL,
  electra: { ...LOWER_LABEL, offsetX: 14 },
  maia: LEFT_LABEL,
  merope: LOWER_LABEL,
  taygeta: RIGHT_LABEL,
  pleione: { offsetX: -6, offsetY: -17, anchor: 'middle' },
  celaeno: RIGHT_LABEL,
  asterope: LEFT_LABEL,
};

const LAND_PATHS = {
  greek: 'M0 284V268Q60 258 120 268T200 264L214 254H296L320 264V284Z',
  maori:
    'M0 284V256L22 248L44 228h7L76 252L120 269H320V284Z' +
    'M196 258q8 7 22 7h54q14-2 20-26q2 24-12 31H210q-10-2-14-12Z' +
    'M222 265v-6a2 2 0 1 1 3 0v6m8 0v-6a2 2 0 1 1 3 0v6m8 0v-6a2 2 0 1 1 3 0v6m8 0v-6a2 2 0 1 1 3 0v6',
  andean:
    'M0 284V236l18-14l16 18l14-8l30 28l28-8l30 14l34-20l16 8l30-34l14 14l10-6l22 24l24-30l34 30V284Z',
};

export function findNearestStarIndex(point) {
  const distances = NAMED_STARS.map((star) => computeDistance(point, projectStar(star)));
  return distances.indexOf(Math.min(...distances));
}

const ClusterStar = memo(function ClusterStar({ star }) {
  const palette = usePalette(COLORS);
  const { x, y } = projectStar(star);
  const radius = 0.9 * (7.2 - star.mag);
  const spikeLength = radius * radius * 1.3;
  return (
    <>
      <Glow x={x} y={y} radius={radius * 19} fill={palette.nebula} opacity={0.55} />
      {star.mag < NEBULA_MAGNITUDE_LIMIT &&
        [-14, -6, 5, 13].map((offset) => (
          <G
            key={offset}
            transform={`translate(${x + 16 * computeJitter(star.hip + offset) - 8} ${y + offset}) rotate(28) scale(6 1)`}
          >
            <Glow x={0} y={0} radius={radius * 2.3} fill={palette.starlight} opacity={0.2} />
          </G>
        ))}
      <Glow x={x} y={y} radius={radius * 4.2} fill={palette.starlight} />
      <Path
        d={`M${x - spikeLength} ${y}L${x} ${y - 0.7}L${x + spikeLength} ${y}L${x} ${y + 0.7}ZM${x} ${y - spikeLength}L${x + 0.7} ${y}L${x} ${y + spikeLength}L${x - 0.7} ${y}Z`}
        fill={palette.starlight}
      />
      <Circle cx={x} cy={y} r={radius} fill={palette.text} />
    </>
  );
});

const Cirrus = memo(function Cirrus() {
  const { cloud } = usePalette(COLORS);
  return Array.from({ length: 12 }, (_, index) => (
    <G
      key={index}
      transform={`translate(${320 * computeJitter(index)} ${14 + 19 * index}) rotate(-12) scale(9 1)`}
    >
      <Glow x={0} y={0} radius={12 + 14 * computeJitter(index + 20)} fill={cloud} opacity={0.45} />
    </G>
  ));
});

const DawnSky = memo(function DawnSky() {
  const { zenith, midSky, lowSky, dawn } = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop height={HEIGHT} colors={[zenith, midSky, lowSky]} />
      <G transform={`translate(220 ${HEIGHT}) scale(4 1)`}>
        <Glow x={0} y={0} radius={76} fill={dawn} />
      </G>
    </>
  );
});

/** The cluster, greatly magnified, over a landscape. A null `selectedId` hides the names. */
export function ClusterView({ cultureId, hazeFraction, selectedId }) {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'pleiades' });
  const palette = usePalette(COLORS);
  const limitingMagnitude = computeHazeLimit(hazeFraction);
  const computeOpacity = ({ mag }) =>
    mag < limitingMagnitude ? clampValue(0.45 + 0.3 * (limitingMagnitude - mag), 0, 1) : 0;

  function renderName(star) {
    const { x, y } = projectStar(star);
    const { offsetX, offsetY, anchor } = LABEL_PLACEMENTS[star.id];
    const isSelected = star.id === selectedId;
    return (
      <G key={star.id}>
        {computeOpacity(star) === 0 && (
          <Circle
            cx={x}
            cy={y}
            r={4}
            fill="none"
            stroke={palette.text}
            strokeWidth={0.7}
            strokeDasharray="1.5 1.6"
          />
        )}
        {isSelected && <DragHandle isHollow x={x} y={y} radius={10} />}
        <SvgLabel
          x={x + offsetX}
          y={y + offsetY}
          anchor={anchor}
          size={10}
          color={isSelected ? 'accentText' : 'text'}
          hasHalo={isSelected}
          hasRedModeHalo
        >
          {t(`${cultureId}.${star.id}.0`)}
        </SvgLabel>
      </G>
    );
  }

  return (
    <WidgetCanvas
      height={HEIGHT}
      label={selectedId ? undefined : t('picture')}
      background={<DawnSky />}
    >
      {CLUSTER_STARS.map((star) => (
        <G key={star.hip} fillOpacity={computeOpacity(star)}>
          <ClusterStar star={star} />
        </G>
      ))}
      <G fillOpacity={hazeFraction}>
        <Cirrus />
      </G>
      <Path d={LAND_PATHS[cultureId]} fill={palette.land} stroke={palette.land} />
      {cultureId === 'greek' && (
        <Path
          d={GREEK_TEMPLE_PATH}
          transform="translate(224 255) scale(0.72)"
          fill={palette.land}
        />
      )}
      {selectedId && NAMED_STARS.map(renderName)}
      <SvgLabel x={14} y={22} size={17} font="display" anchor="start" color="text">
        {t(`clusterNames.${cultureId}`)}
      </SvgLabel>
    </WidgetCanvas>
  );
}
