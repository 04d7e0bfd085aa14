import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { GradientPath } from '../../components/svg/GradientPath';
import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { computeJitter } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { COLIGNY_MONTHS } from './colignyModel';

const HEIGHT = 212;
const GRID = { x: 16, y: 18, columnWidth: 18, slotHeight: 44, columnCount: 16, rowCount: 4 };
const LINE_PITCH = 4;
const COLORS = {
  highlight: '#c4954e',
  bronze: '#a67a3c',
  tarnish: '#86703a',
  patina: '#3f9c82',
  engraving: '#1e1408',
  polished: '#ffd98a',
  bone: '#fff6e0',
};

const PLAQUE_PATH =
  'M10 11L96 10l4 3l5-3L309 11l1 70l-3 5l3 6V201L214 202l-6-3l-4 3L11 201L10 140l3-6l-3-4Z';
const CRACKS_PATH =
  'M100 13l-7 30l12 24l-9 33l14 29l-6 34l9 38M13 134l34-9l22 11l27-36M307 86l-38 9l-21-15l-33 18l-7 40l8 26l-8 35' +
  'M215 98l-28-26l6-31l-9-30M105 67l38 9l44-4M110 129l44 14l54-5M248 80l8-36l-7-33M47 125l-6-48l14-30l-5-36';
// Each layer scatters flecks around the same few centres, which builds up uneven stains.
const PATINA_PATHS = [0, 1, 2, 3].map((layerIndex) =>
  Array.from({ length: 120 }, (_, index) => {
    const seed = 3 * (120 * layerIndex + index);
    const x = 20 + 220 * computeJitter(index % 8) + 60 * computeJitter(seed + 100);
    const y = 20 + 122 * computeJitter((index % 8) + 8) + 50 * computeJitter(seed + 101);
    return createCirclePath({ x, y }, 1 + (7 - 1.5 * layerIndex) * computeJitter(seed + 102));
  }).join(''),
);

const CELLS = COLIGNY_MONTHS.map(({ slotIndex, slotCount }) => ({
  x: GRID.x + Math.floor(slotIndex / GRID.rowCount) * GRID.columnWidth,
  y: GRID.y + (slotIndex % GRID.rowCount) * GRID.slotHeight,
  width: GRID.columnWidth,
  height: slotCount * GRID.slotHeight,
}));

/** Suggests the day lines, each a peg hole and a note. The real ones are too small to draw. */
function createDayLinesPath({ x, y, height }, monthIndex) {
  return Array.from({ length: (height - 12) / LINE_PITCH }, (_, lineIndex) => {
    const noteLength = (2 + 5 * computeJitter(31 * monthIndex + lineIndex)).toFixed(1);
    return `M${x + 3} ${y + 13 + lineIndex * LINE_PITCH}h0.1m2.2 0h1.6m1.8 0h${noteLength}`;
  }).join('');
}

function findMonthIndex({ x, y }) {
  const columnIndex = clampValue(
    Math.floor((x - GRID.x) / GRID.columnWidth),
    0,
    GRID.columnCount - 1,
  );
  const rowIndex = clampValue(Math.floor((y - GRID.y) / GRID.slotHeight), 0, GRID.rowCount - 1);
  const touchedSlotIndex = columnIndex * GRID.rowCount + rowIndex;
  return COLIGNY_MONTHS.findIndex(
    ({ slotIndex, slotCount }) => touchedSlotIndex < slotIndex + slotCount,
  );
}

const Engraving = memo(function Engraving({ hasIntercalation }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const headings = t('monthHeadings', { returnObjects: true });
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientPath
        d={PLAQUE_PATH}
        colors={[palette.highlight, palette.bronze, palette.tarnish]}
        stroke={palette.highlight}
      />
      {PATINA_PATHS.map((path, index) => (
        <Path key={index} d={path} fill={palette.patina} fillOpacity={0.13} />
      ))}
      {COLIGNY_MONTHS.map(({ nameIndex, isIntercalary }, index) => (
        <G key={index}>
          <Rect
            {...CELLS[index]}
            fill={hasIntercalation ? palette.polished : palette.background}
            fillOpacity={isIntercalary ? 0.7 : 0}
            stroke={palette.engraving}
            strokeOpacity={0.45}
            strokeWidth={0.6}
          />
          <SvgLabel
            x={CELLS[index].x + 9}
            y={CELLS[index].y + 6}
            size={6.4}
            font="display"
            fill={palette.engraving}
          >
            {isIntercalary ? t('extraMonthHeading') : headings[nameIndex]}
          </SvgLabel>
        </G>
      ))}
      <Path
        d={CELLS.map(createDayLinesPath).join('')}
        stroke={palette.engraving}
        strokeOpacity={0.55}
        strokeWidth={1.1}
        strokeLinecap="round"
      />
      <G fill="none" strokeLinejoin="round">
        <Path
          d={CRACKS_PATH}
          transform="translate(0.8 0.8)"
          stroke={palette.polished}
          strokeOpacity={0.35}
          strokeWidth={0.7}
        />
        <Path d={CRACKS_PATH} stroke={palette.engraving} strokeOpacity={0.6} strokeWidth={0.7} />
      </G>
    </>
  );
});

export function BronzePlaque({ monthIndex, hasIntercalation, valueText, onMonthChange }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const palette = usePalette(COLORS);
  const cell = CELLS[monthIndex];
  const peg = { x: cell.x + cell.width / 2, y: cell.y + cell.height / 2 + 3 };
  const movePeg = (point) => onMonthChange(findMonthIndex(point));

  return (
    <DragSurface
      testID="coligny-plaque"
      label={t('plaque')}
      valueText={valueText}
      onDragStart={movePeg}
      onDrag={movePeg}
      onAdjust={(direction) => onMonthChange(monthIndex + direction)}
    >
      <WidgetCanvas height={HEIGHT} background={<Engraving hasIntercalation={hasIntercalation} />}>
        <Rect
          {...cell}
          rx={2}
          fill={palette.bone}
          fillOpacity={0.12}
          stroke={palette.bone}
          strokeWidth={1.4}
        />
        <Circle cx={peg.x} cy={peg.y} r={11} fill={palette.engraving} fillOpacity={0.6} />
        <DragHandle {...peg} radius={11} />
        <Circle cx={peg.x} cy={peg.y} r={4.5} fill={palette.bone} />
      </WidgetCanvas>
    </DragSurface>
  );
}
