import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';

import { DAYS_PER_JULIAN_YEAR } from '../../astronomy';
import { Glow } from '../../components/svg/Glow';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { CIVIL_YEAR_DAYS, SOTHIC_CYCLE_YEARS } from './egyptianModel';

const HEIGHT = 120;
const STRIP_HEIGHT = 26;
const NATURAL_Y = 28;
const CIVIL_Y = 66;
const FLOOD_START_X = CANVAS_WIDTH / 3;
const MONTH_WIDTH = (30 * CANVAS_WIDTH) / CIVIL_YEAR_DAYS;
const ADJUST_STEP_YEARS = 60;
const SEASON_COLOR_NAMES = ['flood', 'growth', 'harvest'];
const COLORS = {
  flood: '#1d5c96',
  growth: '#2a6b3c',
  harvest: '#8a5f14',
  festival: '#b5432e',
  star: '#dbe8ff',
};
const STAR_PATH = 'M0-8L1.6-2.2L7.6-2.5L2.6 0.8L4.7 6.5L0 2.7L-4.7 6.5L-2.6 0.8L-7.6-2.5L-1.6-2.2Z';
// The tip stays below the names of the natural seasons.
const ARROW_TIP_Y = NATURAL_Y + STRIP_HEIGHT - 4;
const ARROW_PATH = `M0 ${ARROW_TIP_Y}l6 10h-5V${CIVIL_Y + STRIP_HEIGHT}h-2V${ARROW_TIP_Y + 10}h-5Z`;

const convertToX = (yearFraction) => (FLOOD_START_X + yearFraction * CANVAS_WIDTH) % CANVAS_WIDTH;

function SeasonBlock({ x, y, width, seasonIndex, name }) {
  const palette = usePalette(COLORS);
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={STRIP_HEIGHT}
        fill={palette[SEASON_COLOR_NAMES[seasonIndex]]}
      />
      <SvgLabel x={x + width / 2} y={y + STRIP_HEIGHT / 2} color="text" hasRedModeHalo>
        {name}
      </SvgLabel>
    </>
  );
}

const NaturalYear = memo(function NaturalYear() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  return (
    <>
      {t('naturalSeasons', { returnObjects: true }).map((name, seasonIndex) => (
        <SeasonBlock
          key={name}
          name={name}
          seasonIndex={seasonIndex}
          x={((seasonIndex + 1) % 3) * FLOOD_START_X}
          y={NATURAL_Y}
          width={CANVAS_WIDTH / 3}
        />
      ))}
      <SvgLabel x={10} y={14} size={10} anchor="start">
        {t('riverYear')}
      </SvgLabel>
      <SvgLabel x={10} y={HEIGHT - 12} size={10} anchor="start">
        {t('civilYear')}
      </SvgLabel>
    </>
  );
});

const CivilYear = memo(function CivilYear({ x }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const palette = usePalette(COLORS);
  const ticks = Array.from(
    { length: 13 },
    (_, index) => `M${x + index * MONTH_WIDTH} ${CIVIL_Y}v5m0 16v5`,
  );
  return (
    <>
      <Rect x={x} y={CIVIL_Y} width={CANVAS_WIDTH} height={STRIP_HEIGHT} fill={palette.festival} />
      {t('civilSeasons', { returnObjects: true }).map((name, seasonIndex) => (
        <SeasonBlock
          key={name}
          name={name}
          seasonIndex={seasonIndex}
          x={x + 4 * seasonIndex * MONTH_WIDTH}
          y={CIVIL_Y}
          width={4 * MONTH_WIDTH}
        />
      ))}
      <Path d={ticks.join('')} stroke={palette.text} strokeOpacity={0.6} />
    </>
  );
});

/** A slide rule: the civil year moves against the fixed year of the river, and wraps around. */
export function CalendarStrips({ newYear, valueText, setYearIndex }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const palette = usePalette(COLORS);
  const { naturalYearFraction, daysUntilSirius } = newYear;
  const siriusX = convertToX(naturalYearFraction + daysUntilSirius / DAYS_PER_JULIAN_YEAR);
  const addYears = (yearCount) => setYearIndex((yearIndex) => yearIndex + yearCount);

  return (
    <DragSurface
      testID="egyptian-strips"
      label={t('strips')}
      valueText={valueText}
      onDrag={(point, previousPoint) =>
        addYears(((previousPoint.x - point.x) / CANVAS_WIDTH) * SOTHIC_CYCLE_YEARS)
      }
      onAdjust={(direction) => addYears(direction * ADJUST_STEP_YEARS)}
    >
      <WidgetCanvas height={HEIGHT} background={<NaturalYear />}>
        <G transform={`translate(${siriusX} 14)`}>
          <Glow x={0} y={0} radius={15} fill={palette.star} opacity={0.6} />
          <Path d={STAR_PATH} fill={palette.star} />
          <SvgLabel x={13} y={0} size={10} anchor="start" color="text">
            {t('sirius')}
          </SvgLabel>
        </G>
        <G transform={`translate(${convertToX(naturalYearFraction)} 0)`}>
          <CivilYear x={-CANVAS_WIDTH} />
          <CivilYear x={0} />
          <DragHandle x={0} y={CIVIL_Y + STRIP_HEIGHT / 2} radius={16} />
          <Path d={ARROW_PATH} fill={palette.amber} />
        </G>
      </WidgetCanvas>
    </DragSurface>
  );
}
