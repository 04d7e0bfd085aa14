import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { DAYS_PER_JULIAN_YEAR, clampValue } from '../../astronomy';
import { Glow } from '../../components/svg/Glow';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { listIntegers } from '../../utils/ranges';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { createRectanglePath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { CIVIL_YEAR_DAYS, SOTHIC_CYCLE_YEARS } from './egyptianModel';

const HEIGHT = 148;
const STRIP = { x: 12, width: 296, height: 28, rx: 7 };
const NATURAL_Y = 32;
const CIVIL_Y = 92;
const HANDLE_Y = CIVIL_Y - 12;
const SEASON_WIDTH = STRIP.width / 3;
const SEASON_GAP = 1.5;
const MONTH_FRACTION = 30 / CIVIL_YEAR_DAYS;
const MONTH_WIDTH = MONTH_FRACTION * STRIP.width;
const NAME_HALF_WIDTH = 24;
const ADJUST_STEP_YEARS = 60;
const SEASON_COLOR_NAMES = ['flood', 'growth', 'harvest'];
const COLORS = {
  flood: '#1d5c96',
  growth: '#2a6b3c',
  harvest: '#8a5f14',
  festival: '#d9573c',
  star: '#dbe8ff',
};
const STAR_PATH = 'M0-8L1.6-2.2L7.6-2.5L2.6 0.8L4.7 6.5L0 2.7L-4.7 6.5L-2.6 0.8L-7.6-2.5L-1.6-2.2Z';
const ARROW_TIP_Y = NATURAL_Y + STRIP.height - 3;
const ARROW_PATH = `M0 ${ARROW_TIP_Y}l5.5 9h-4.5V${CIVIL_Y + STRIP.height}h-2V${ARROW_TIP_Y + 9}h-4.5Z`;
// The civil year is drawn twice, to each side of its New Year at x = 0.
const YEAR_OFFSETS = [-STRIP.width, 0];

/** The flood, at a `yearFraction` of 0, begins the middle third of the strip. */
const convertToX = (yearFraction) => STRIP.x + ((1 / 3 + yearFraction) % 1) * STRIP.width;

function SeasonName({ x, stripY, children }) {
  return (
    <SvgLabel x={x} y={stripY + STRIP.height / 2} color="text" hasRedModeHalo>
      {children}
    </SvgLabel>
  );
}

function NaturalYear() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const palette = usePalette(COLORS);
  return (
    <>
      {SEASON_COLOR_NAMES.map((colorName, index) => {
        const x = convertToX((index + 0.5) / 3);
        const width = SEASON_WIDTH - SEASON_GAP;
        return (
          <Fragment key={colorName}>
            <Rect
              {...STRIP}
              x={x - width / 2}
              y={NATURAL_Y}
              width={width}
              fill={palette[colorName]}
            />
            <SeasonName x={x} stripY={NATURAL_Y}>
              {t(`naturalSeasons.${index}`)}
            </SeasonName>
          </Fragment>
        );
      })}
      <SvgLabel x={STRIP.x} y={17} size={10} anchor="start">
        {t('riverYear')}
      </SvgLabel>
      <SvgLabel x={STRIP.x} y={HEIGHT - 15} size={10} anchor="start">
        {t('civilYear')}
      </SvgLabel>
    </>
  );
}

const CivilStripClip = memo(function CivilStripClip({ id }) {
  return (
    <Defs>
      <ClipPath id={id}>
        <Rect {...STRIP} y={CIVIL_Y} />
      </ClipPath>
    </Defs>
  );
});

const CivilYears = memo(function CivilYears() {
  const palette = usePalette(COLORS);
  const createSpanPath = (x, width) =>
    YEAR_OFFSETS.map((offset) =>
      createRectanglePath(offset + x, CIVIL_Y, width, STRIP.height),
    ).join('');
  const ticks = YEAR_OFFSETS.flatMap((offset) =>
    listIntegers(1, 11)
      .filter((index) => index % 4 > 0)
      .map((index) => `M${offset + index * MONTH_WIDTH} ${CIVIL_Y}v5m0 18v5`),
  );
  return (
    <>
      {SEASON_COLOR_NAMES.map((name, index) => (
        <Path
          key={name}
          d={createSpanPath(4 * index * MONTH_WIDTH, 4 * MONTH_WIDTH - SEASON_GAP)}
          fill={palette[name]}
        />
      ))}
      <Path
        d={createSpanPath(12 * MONTH_WIDTH, STRIP.width - 12 * MONTH_WIDTH)}
        fill={palette.festival}
      />
      <Path d={ticks.join('')} stroke={palette.text} strokeOpacity={0.5} />
    </>
  );
});

const SiriusMarker = memo(function SiriusMarker() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const { star } = usePalette(COLORS);
  return (
    <>
      <Glow x={0} y={0} radius={15} fill={star} opacity={0.6} />
      <Path d={`${STAR_PATH}M-0.6 8h1.2v13h-1.2Z`} fill={star} />
      <SvgLabel x={13} y={0} size={10} anchor="start" color="text">
        {t('sirius')}
      </SvgLabel>
    </>
  );
});

/** The name is at the right for a `labelSide` of 1, and at the left for −1. */
const NewYearMarker = memo(function NewYearMarker({ labelSide }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const { amber } = usePalette(COLORS);
  return (
    <>
      <DragHandle x={0} y={HANDLE_Y} radius={10} />
      <Path d={ARROW_PATH} fill={amber} />
      <Circle cy={HANDLE_Y} r={4} fill={amber} />
      <SvgLabel
        x={15 * labelSide}
        y={HANDLE_Y}
        size={10}
        anchor={labelSide > 0 ? 'start' : 'end'}
        color="amber"
      >
        {t('newYear')}
      </SvgLabel>
    </>
  );
});

/** Keeps the name of a season that wraps around inside the longer of its two parts. */
function computeCivilNameX(naturalYearFraction, seasonIndex) {
  const centerX = convertToX(naturalYearFraction + (4 * seasonIndex + 2) * MONTH_FRACTION);
  return clampValue(centerX, STRIP.x + NAME_HALF_WIDTH, STRIP.x + STRIP.width - NAME_HALF_WIDTH);
}

/** A slide rule: the civil year moves against the fixed year of the river, and wraps around. */
export function CalendarStrips({ newYear, valueText, setYearIndex }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const clipId = useSvgId('civil');
  const { naturalYearFraction, daysUntilSirius } = newYear;
  const newYearX = convertToX(naturalYearFraction);
  const siriusX = convertToX(naturalYearFraction + daysUntilSirius / DAYS_PER_JULIAN_YEAR);
  const addYears = (yearCount) => setYearIndex((yearIndex) => yearIndex + yearCount);

  return (
    <DragSurface
      testID="egyptian-strips"
      label={t('strips')}
      valueText={valueText}
      onDrag={(point, previousPoint) =>
        addYears(((previousPoint.x - point.x) / STRIP.width) * SOTHIC_CYCLE_YEARS)
      }
      onAdjust={(direction) => addYears(direction * ADJUST_STEP_YEARS)}
    >
      <WidgetCanvas height={HEIGHT} background={<NaturalYear />}>
        <G transform={`translate(${siriusX} 17)`}>
          <SiriusMarker />
        </G>
        <CivilStripClip id={clipId} />
        <G clipPath={`url(#${clipId})`}>
          <G transform={`translate(${newYearX} 0)`}>
            <CivilYears />
          </G>
        </G>
        {SEASON_COLOR_NAMES.map((name, index) => (
          <SeasonName key={name} x={computeCivilNameX(naturalYearFraction, index)} stripY={CIVIL_Y}>
            {t(`civilSeasons.${index}`)}
          </SeasonName>
        ))}
        <G transform={`translate(${newYearX} 0)`}>
          <NewYearMarker labelSide={newYearX < STRIP.x + 2 * SEASON_WIDTH ? 1 : -1} />
        </G>
      </WidgetCanvas>
    </DragSurface>
  );
}
