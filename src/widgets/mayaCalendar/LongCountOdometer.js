import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LONG_COUNT_UNITS, computeLongCount } from '../../astronomy/mayaCalendar';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { CanvasDivider } from '../parts/CanvasDivider';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { formatLongCount } from './mayaDates';
import { MayaNumeral } from './MayaNumeral';

const HEIGHT = 80;
const DRUM = { y: 9, width: 56, height: 38, rx: 7 };

const getDrumX = (unitIndex) => 12 + 60 * unitIndex;

/** The Long Count as five drums. At a fractional `dayCount`, the drums about to change roll. */
export function LongCountOdometer({ dayCount }) {
  const { t } = useTranslation('widgets');
  const clipId = useSvgId('drums');
  const wholeDayCount = Math.floor(dayCount);
  const nextDigits = computeLongCount(wholeDayCount + 1);
  const label = t('maya.longCount', { digits: formatLongCount(Math.round(dayCount)) });

  return (
    <WidgetCanvas height={HEIGHT} label={label} background={<DrumFrames />}>
      <DrumClip id={clipId} />
      <G clipPath={`url(#${clipId})`}>
        {computeLongCount(wholeDayCount).map((digit, index) => (
          <Drum
            key={index}
            x={getDrumX(index)}
            digit={digit}
            nextDigit={nextDigits[index]}
            rollFraction={digit === nextDigits[index] ? 0 : dayCount - wholeDayCount}
          />
        ))}
      </G>
    </WidgetCanvas>
  );
}

const DrumClip = memo(function DrumClip({ id }) {
  return (
    <Defs>
      <ClipPath id={id}>
        <Rect y={DRUM.y} width={CANVAS_WIDTH} height={DRUM.height} />
      </ClipPath>
    </Defs>
  );
});

const Drum = memo(function Drum({ x, digit, nextDigit, rollFraction }) {
  return (
    <G transform={`translate(${x} ${DRUM.y + DRUM.height * (0.5 - rollFraction)})`}>
      <DrumDigit digit={digit} y={0} />
      {nextDigit !== digit && <DrumDigit digit={nextDigit} y={DRUM.height} />}
    </G>
  );
});

const DrumDigit = memo(function DrumDigit({ digit, y }) {
  const { colors } = useTheme();
  return (
    <>
      <MayaNumeral value={digit} x={19} y={y} width={24} fill={colors.amber} />
      <SvgLabel x={43.5} y={y} size={13} color="text">
        {String(digit)}
      </SvgLabel>
    </>
  );
});

const DrumFrames = memo(function DrumFrames() {
  const { t } = useTranslation('widgets', { keyPrefix: 'maya.units' });
  const { colors } = useTheme();
  const gradientId = useSvgId('drum');
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} />
          <Stop offset={0.5} stopColor={colors.selected} />
          <Stop offset={1} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <CanvasDivider />
      {LONG_COUNT_UNITS.map(({ id }, index) => (
        <Fragment key={id}>
          <Rect
            {...DRUM}
            x={getDrumX(index)}
            fill={`url(#${gradientId})`}
            stroke={colors.selected}
          />
          <SvgLabel x={getDrumX(index) + DRUM.width / 2} y={57} size={10} color="text">
            {t(`${id}.name`)}
          </SvgLabel>
          <SvgLabel x={getDrumX(index) + DRUM.width / 2} y={69} size={9.5}>
            {t(`${id}.length`)}
          </SvgLabel>
        </Fragment>
      ))}
    </>
  );
});
