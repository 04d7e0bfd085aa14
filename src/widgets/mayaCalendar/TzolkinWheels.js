import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { computePolarPoint } from '../../components/svg/geometry';
import { createLinePath, createPolygonPath, formatRotation } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { listIntegers } from '../../utils/ranges';
import { createGearOutline } from '../parts/gearGeometry';
import { NAME_GEAR, NAME_GEAR_HOLE, NUMBER_GEAR, READING_Y } from './mayaGears';
import { MayaNumeral } from './MayaNumeral';

const COLORS = {
  jadeDark: '#05332a',
  jadeLight: '#0d6650',
  jadeEdge: '#52d6a8',
  cinnabarDark: '#4a130e',
  cinnabarLight: '#93301e',
  cinnabarEdge: '#f08f6c',
};
const NAME_BAND = { innerRadius: 83, outerRadius: 134 };
const NAME_X = NAME_GEAR.center.x + (NAME_BAND.innerRadius + NAME_BAND.outerRadius) / 2 + 2;

function WheelBody({ gear, outlines, innerColor, outerColor, edgeColor }) {
  const gradientId = useSvgId('wheel');
  const { center, pitchRadius } = gear;
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={center.x}
          cy={center.y}
          r={pitchRadius}
        >
          <Stop offset={0.45} stopColor={innerColor} />
          <Stop offset={1} stopColor={outerColor} />
        </RadialGradient>
      </Defs>
      <Path
        d={outlines.map(createPolygonPath).join('')}
        fill={`url(#${gradientId})`}
        fillRule="evenodd"
        stroke={edgeColor}
        strokeLinejoin="round"
      />
    </>
  );
}

/** The ring of 20 day names, with Imix on the reading line. */
export const NameWheel = memo(function NameWheel() {
  const { t } = useTranslation('widgets');
  const palette = usePalette(COLORS);
  const { center, toothCount } = NAME_GEAR;
  const pitchDeg = 360 / toothCount;
  const dayNames = t('maya.dayNames', { returnObjects: true });
  const dividers = dayNames.map((name, index) =>
    createLinePath(
      Object.values(NAME_BAND).map((radius) =>
        computePolarPoint(center, radius, (index + 0.5) * pitchDeg),
      ),
    ),
  );
  return (
    <>
      <WheelBody
        gear={NAME_GEAR}
        outlines={[createGearOutline(NAME_GEAR), createGearOutline(NAME_GEAR_HOLE)]}
        innerColor={palette.jadeDark}
        outerColor={palette.jadeLight}
        edgeColor={palette.jadeEdge}
      />
      <Path d={dividers.join('')} stroke={palette.jadeEdge} strokeOpacity={0.22} />
      {dayNames.map((name, index) => (
        <G key={name} transform={formatRotation(index * pitchDeg, center)}>
          <SvgLabel x={NAME_X} y={READING_Y - 5} size={11.5} color="text">
            {name}
          </SvgLabel>
          <SvgLabel x={NAME_X} y={READING_Y + 6.5} size={9} color="text" fillOpacity={0.72}>
            {t(`maya.dayMeanings.${index}`)}
          </SvgLabel>
        </G>
      ))}
    </>
  );
});

/** The wheel of 13 numbers, with 1 on the reading line. */
export const NumberWheel = memo(function NumberWheel() {
  const palette = usePalette(COLORS);
  const { center, toothCount } = NUMBER_GEAR;
  return (
    <>
      <WheelBody
        gear={NUMBER_GEAR}
        outlines={[createGearOutline(NUMBER_GEAR)]}
        innerColor={palette.cinnabarDark}
        outerColor={palette.cinnabarLight}
        edgeColor={palette.cinnabarEdge}
      />
      <Circle
        cx={center.x}
        cy={center.y}
        r={20}
        fill={palette.background}
        fillOpacity={0.55}
        stroke={palette.cinnabarEdge}
        strokeOpacity={0.4}
      />
      {listIntegers(0, toothCount - 1).map((index) => (
        <G key={index} transform={formatRotation((index * 360) / toothCount, center)}>
          <MayaNumeral
            value={index + 1}
            x={center.x + 35}
            y={READING_Y}
            width={14.5}
            fill={palette.text}
          />
        </G>
      ))}
    </>
  );
});
