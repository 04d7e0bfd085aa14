import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { computePhaseAppearance } from '../../astronomy/phaseAppearance';
import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { CanvasDivider } from '../parts/CanvasDivider';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { METONIC_YEAR_COUNT } from './metonicModel';

const HEIGHT = 132;
const COLUMN_COUNT = 10;
const GRID = { x: 8, y: 28, cellWidth: 30.4, cellHeight: 51 };
const RADIUS = 10.5;
const COLORS = { daySide: '#e6e4dc', nightSide: '#222842' };

const CENTERS = Array.from({ length: METONIC_YEAR_COUNT + 1 }, (_, index) => ({
  x: GRID.x + ((index % COLUMN_COUNT) + 0.5) * GRID.cellWidth,
  y: GRID.y + 16 + Math.floor(index / COLUMN_COUNT) * GRID.cellHeight,
}));

function createDaySidePath({ x, y }, phaseDeg, isSouthern) {
  const { illuminatedFraction, brightLimbAngleDeg } = computePhaseAppearance(phaseDeg, isSouthern);
  const bulge = RADIUS * (2 * illuminatedFraction - 1);
  const limbSweep = brightLimbAngleDeg < 180 ? 1 : 0;
  const terminatorSweep = bulge > 0 ? limbSweep : 1 - limbSweep;
  return (
    `M${x} ${y - RADIUS}a${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${2 * RADIUS}` +
    `a${Math.abs(bulge).toFixed(2)} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-2 * RADIUS}Z`
  );
}

const YearGrid = memo(function YearGrid({ firstYear }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const palette = usePalette(COLORS);
  return (
    <>
      <CanvasDivider />
      <SvgLabel x={12} y={16} size={10} anchor="start">
        {t('sameDate')}
      </SvgLabel>
      <Circle
        cx={CENTERS[0].x}
        cy={CENTERS[0].y}
        r={RADIUS + 3}
        fill="none"
        stroke={palette.amber}
      />
      <Path
        d={CENTERS.map((center) => createCirclePath(center, RADIUS)).join('')}
        fill={palette.nightSide}
      />
      {CENTERS.map(({ x, y }, index) => (
        <SvgLabel key={index} x={x} y={y + 22} size={10} color={index === 0 ? 'amber' : undefined}>
          {index === 0 ? firstYear : `+${index}`}
        </SvgLabel>
      ))}
    </>
  );
});

export function AnniversaryMoons({
  anniversaries,
  selectedIndex,
  valueText,
  isSouthern,
  onSelect,
}) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const palette = usePalette(COLORS);
  const daySidesPath = anniversaries
    .map(({ phaseDeg }, index) => createDaySidePath(CENTERS[index], phaseDeg, isSouthern))
    .join('');

  function selectCell({ x, y }) {
    const columnIndex = clampValue(Math.floor((x - GRID.x) / GRID.cellWidth), 0, COLUMN_COUNT - 1);
    onSelect(columnIndex + (y > GRID.y + GRID.cellHeight ? COLUMN_COUNT : 0));
  }

  return (
    <DragSurface
      testID="anniversary-moons"
      label={t('years')}
      valueText={valueText}
      onDragStart={selectCell}
      onDrag={selectCell}
      onAdjust={(direction) => onSelect(selectedIndex + direction)}
    >
      <WidgetCanvas height={HEIGHT} background={<YearGrid firstYear={anniversaries[0].year} />}>
        <DragHandle isHollow {...CENTERS[selectedIndex]} radius={RADIUS + 3} />
        <Path d={daySidesPath} fill={palette.daySide} />
      </WidgetCanvas>
    </DragSurface>
  );
}
