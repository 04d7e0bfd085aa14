import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { LANTERN_RADII, NEW_MOON_RADIUS, SLOTS, listTermPoints } from './lanternLayout';
import { SealCharacters, SealFrame } from './YearSeal';

const HEIGHT = 260;
const LEGEND_Y = HEIGHT - 15;
const COLORS = {
  zenith: '#0a0e26',
  horizon: '#2b1430',
  flame: '#f58a3c',
  paper: '#ea4a2e',
  paperEdge: '#d23526',
  halo: '#ff5a2b',
  unlitPaper: '#161b38',
  rib: '#3d0807',
  brass: '#d6a441',
  cord: '#8d7350',
  sun: '#fff4cf',
};

const LanternGradients = memo(function LanternGradients({ id }) {
  const { halo, flame, paper, paperEdge } = usePalette(COLORS);
  return (
    <Defs>
      <RadialGradient id={`${id}-halo`}>
        <Stop offset={0.35} stopColor={halo} stopOpacity={0.32} />
        <Stop offset={0.65} stopColor={halo} stopOpacity={0.09} />
        <Stop offset={1} stopColor={halo} stopOpacity={0} />
      </RadialGradient>
      <RadialGradient id={`${id}-paper`}>
        <Stop offset={0} stopColor={flame} />
        <Stop offset={0.6} stopColor={paper} />
        <Stop offset={1} stopColor={paperEdge} />
      </RadialGradient>
    </Defs>
  );
});

const Lantern = memo(function Lantern({ slot, isLit, isLeap, gradientId }) {
  const palette = usePalette(COLORS);
  const center = { cx: slot.center.x, cy: slot.center.y };
  return (
    <>
      {isLit && <Circle {...center} r={40} fill={`url(#${gradientId}-halo)`} />}
      <Ellipse
        {...center}
        {...LANTERN_RADII}
        fill={isLit ? `url(#${gradientId}-paper)` : palette.unlitPaper}
        stroke={isLeap ? palette.accentText : palette.cord}
        strokeWidth={isLit ? 0 : 1.4}
      />
    </>
  );
});

const joinSlotPaths = (name, monthCount) =>
  SLOTS.slice(0, monthCount)
    .map((slot) => slot[name])
    .join('');

function NewMoonMarks({ path }) {
  const palette = usePalette(COLORS);
  return <Path d={path} fill={palette.zenith} stroke={palette.constellation} />;
}

/** One path for all `points`, whose wide stroke is their glow. */
function TermMarks({ points }) {
  const palette = usePalette(COLORS);
  const path = points.map((point) => createCirclePath(point, 3.4)).join('');
  return (
    <Path
      d={path}
      fill={palette.sun}
      stroke={palette.amber}
      strokeOpacity={0.4}
      strokeWidth={3.4}
    />
  );
}

const Cords = memo(function Cords({ monthCount }) {
  const { cord, brass } = usePalette(COLORS);
  return (
    <>
      <Path d={joinSlotPaths('cordPath', monthCount)} fill="none" stroke={cord} />
      <Path
        d={joinSlotPaths('trimPath', monthCount)}
        fill={brass}
        stroke={brass}
        strokeLinejoin="round"
      />
      <NewMoonMarks path={joinSlotPaths('newMoonsPath', monthCount)} />
    </>
  );
});

const Ribs = memo(function Ribs({ monthCount }) {
  const { rib } = usePalette(COLORS);
  const path = joinSlotPaths('ribsPath', monthCount);
  return <Path d={path} fill="none" stroke={rib} strokeOpacity={0.3} strokeWidth={0.7} />;
});

function NightBackdrop() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop height={HEIGHT} colors={[palette.zenith, palette.horizon]} />
      <StarBackdrop height={HEIGHT - 30} />
      <SealFrame />
      <NewMoonMarks path={createCirclePath({ x: 16, y: LEGEND_Y }, NEW_MOON_RADIUS)} />
      <SvgLabel x={25} y={LEGEND_Y} size={10} anchor="start">
        {t('newMoon')}
      </SvgLabel>
      <TermMarks points={[{ x: 96, y: LEGEND_Y }]} />
      <SvgLabel x={106} y={LEGEND_Y} size={10} anchor="start">
        {t('principalTerm')}
      </SvgLabel>
    </>
  );
}

/** One lantern per month, lit if the month contains a principal term. */
export function LanternYear({ months, stemIndex, branchIndex }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const gradientId = useSvgId('lantern');
  const leapSlot = SLOTS[months.findIndex(({ isLeap }) => isLeap)];
  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('picture', { monthCount: months.length })}
      background={<NightBackdrop />}
    >
      <LanternGradients id={gradientId} />
      <Cords monthCount={months.length} />
      {months.map(({ isLeap, principalTermDays }, index) => (
        <Lantern
          key={index}
          slot={SLOTS[index]}
          isLit={principalTermDays.length > 0}
          isLeap={isLeap}
          gradientId={gradientId}
        />
      ))}
      <Ribs monthCount={months.length} />
      {months.map(({ number, isLeap }, index) => (
        <SvgLabel
          key={index}
          x={SLOTS[index].center.x}
          y={SLOTS[index].center.y - (isLeap ? 5 : 0)}
          size={15}
          font="semibold"
          color="text"
          hasRedModeHalo
        >
          {number}
        </SvgLabel>
      ))}
      {leapSlot && (
        <SvgLabel x={leapSlot.center.x} y={leapSlot.center.y + 8} size={9} color="accentText">
          {t('leap')}
        </SvgLabel>
      )}
      <TermMarks points={months.flatMap(listTermPoints)} />
      <SealCharacters stemIndex={stemIndex} branchIndex={branchIndex} />
    </WidgetCanvas>
  );
}
