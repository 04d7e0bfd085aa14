import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { convertEquatorialToVector, normalizeDegrees } from '../../astronomy';
import { ECLIPTIC_SECTORS, convertToEcliptic } from '../../astronomy/eclipticSectors';
import { StarField } from '../../components/starChart/StarField';
import { computePolarPoint } from '../../components/svg/geometry';
import { createLinePath, formatRotation } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';
import { getStar } from '../../content/stars';
import { DragHandle } from '../parts/DragHandle';
import { Globe } from '../parts/Globe';
import { createSectorPath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 328;
export const DIAL_CENTER = { x: 160, y: HEIGHT / 2 };

const SKY_BAND = { innerRadius: 76, outerRadius: 139 };
const SIGN_BAND = { innerRadius: 53, outerRadius: 73 };
const ECLIPTIC_RADIUS = 109;
const NAME_RADIUS = 147;
const UNITS_PER_LATITUDE_DEGREE = 1.5;
const MAX_LATITUDE_DEG = 20;
const TOP_LONGITUDE_DEG = 40;
// The name Scorpius is wider than its sector, so its neighbours' names move apart.
const NAME_OFFSETS_DEG = { Lib: 4, Sco: 2.5, Oph: -4.5, Sgr: -1.5 };
const EARTH_AXIS = [0, 0.92, 0.39];
const CORNER_LABELS = [
  { id: 'dragHint', x: 12, y: 16, anchor: 'start', color: 'accentText' },
  { id: 'equinox', x: 308, y: 16, anchor: 'end' },
  { id: 'stars', x: 12, y: HEIGHT - 14, anchor: 'start', color: 'constellation' },
  { id: 'signs', x: 308, y: HEIGHT - 14, anchor: 'end', color: 'amber' },
];
const COLORS = {
  evenSky: '#121c45',
  oddSky: '#0d1535',
  activeSky: '#0e4547',
  gold: '#ecc25e',
  darkGold: '#d6a740',
};

// North is outward and longitude runs anticlockwise, so the figures are not mirrored.
const convertToDialAngle = (longitudeDeg) => TOP_LONGITUDE_DEG - 90 - longitudeDeg;

function projectStar(star) {
  const { longitudeDeg, latitudeDeg } = convertToEcliptic(
    convertEquatorialToVector(star.raJ2000, star.decJ2000),
  );
  const radius = ECLIPTIC_RADIUS + latitudeDeg * UNITS_PER_LATITUDE_DEGREE;
  const point = computePolarPoint(DIAL_CENTER, radius, convertToDialAngle(longitudeDeg));
  return { star, ...point, isInBand: Math.abs(latitudeDeg) < MAX_LATITUDE_DEG };
}

const SECTORS = ECLIPTIC_SECTORS.map(({ constellationId, startDeg, spanDeg }) => {
  const { name, lines } = getConstellation(constellationId);
  const dialStartDeg = convertToDialAngle(startDeg + spanDeg);
  return {
    constellationId,
    name,
    nameAngleDeg: dialStartDeg + spanDeg / 2 + (NAME_OFFSETS_DEG[constellationId] ?? 0),
    outlinePath: createSectorPath(DIAL_CENTER, { ...SKY_BAND, startDeg: dialStartDeg, spanDeg }),
    stars: listLineStars(lines).map(projectStar),
    figurePath: lines
      .map(({ hipA, hipB }) => [hipA, hipB].map(getStar).map(projectStar))
      .filter((ends) => ends.every(({ isInBand }) => isInBand))
      .map(createLinePath)
      .join(''),
  };
});

const DIAL_STARS = SECTORS.flatMap(({ stars }) => stars)
  .filter(({ isInBand }) => isInBand)
  .sort((first, second) => first.star.mag - second.star.mag);

const Sector = memo(function Sector({ sectorIndex, isActive }) {
  const palette = usePalette(COLORS);
  const { name, nameAngleDeg, outlinePath, figurePath } = SECTORS[sectorIndex];
  const color = isActive ? 'accentText' : 'constellation';
  const skyColor = sectorIndex % 2 ? palette.oddSky : palette.evenSky;
  const side = normalizeDegrees(nameAngleDeg) < 180 ? 1 : -1;
  return (
    <>
      <Path
        d={outlinePath}
        fill={isActive ? palette.activeSky : skyColor}
        stroke={palette.hairline}
      />
      <Path d={figurePath} stroke={palette[color]} strokeOpacity={0.7} strokeWidth={0.7} />
      <G transform={formatRotation(nameAngleDeg - side * 90, DIAL_CENTER)}>
        <SvgLabel x={DIAL_CENTER.x} y={DIAL_CENTER.y + side * NAME_RADIUS} size={9} color={color}>
          {name}
        </SvgLabel>
      </G>
    </>
  );
});

const DialStars = memo(function DialStars() {
  return <StarField chartStars={DIAL_STARS} scaleMagnitude={4.9} />;
});

const CornerLabels = memo(function CornerLabels() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'zodiac' });
  return CORNER_LABELS.map(({ id, ...labelProps }) => (
    <SvgLabel key={id} size={10} {...labelProps}>
      {t(id)}
    </SvgLabel>
  ));
});

function ConstellationBand({ constellationId }) {
  return (
    <>
      {SECTORS.map((sector, index) => (
        <Sector
          key={sector.constellationId}
          sectorIndex={index}
          isActive={sector.constellationId === constellationId}
        />
      ))}
      <DialStars />
      <CornerLabels />
    </>
  );
}

/** Drawn with the equinox on the +x axis. */
const SignRing = memo(function SignRing() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'zodiac' });
  const palette = usePalette(COLORS);
  const { x, y } = DIAL_CENTER;
  const labelRadius = (SIGN_BAND.innerRadius + SIGN_BAND.outerRadius) / 2;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={SIGN_BAND.innerRadius - 4}
        fill="none"
        stroke={palette.amberBorder}
      />
      {t('signNames', { returnObjects: true }).map((name, index) => (
        <G key={name} transform={formatRotation(75 - 30 * index, DIAL_CENTER)}>
          <Path
            d={createSectorPath(DIAL_CENTER, { ...SIGN_BAND, startDeg: -105, spanDeg: 30 })}
            fill={index % 2 ? palette.darkGold : palette.gold}
          />
          <SvgLabel x={x} y={y - labelRadius} size={9} font="semibold" color="onAccent">
            {name}
          </SvgLabel>
        </G>
      ))}
      <Path d={`M${x} ${y - 2.5}l${ECLIPTIC_RADIUS} 2.5L${x} ${y + 2.5}Z`} fill={palette.text} />
      <DragHandle x={x + ECLIPTIC_RADIUS} y={y} radius={14} />
      <SunFigure x={x + ECLIPTIC_RADIUS} y={y} radius={7} />
      <Globe {...DIAL_CENTER} radius={27} axis={EARTH_AXIS} sunDirection={[1, 0, 0]} />
    </>
  );
});

export function ZodiacDial({ equinoxLongitudeDeg, constellationId }) {
  const angleDeg = convertToDialAngle(equinoxLongitudeDeg);
  return (
    <WidgetCanvas
      height={HEIGHT}
      background={<ConstellationBand constellationId={constellationId} />}
    >
      <G transform={formatRotation(angleDeg, DIAL_CENTER)}>
        <SignRing />
      </G>
    </WidgetCanvas>
  );
}
