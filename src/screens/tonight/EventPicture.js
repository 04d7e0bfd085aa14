import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { createAstronomicalTime } from '../../astronomy';
import { MoonDisc } from '../../components/MoonDisc';
import { PlanetPicture } from '../../components/PlanetPicture';
import { MoonFigure } from '../../components/svg/MoonFigure';
import { SvgPicture } from '../../components/svg/SvgPicture';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { ShowerPicture } from './ShowerPicture';
import { ROW_PICTURE_SIZE as SIZE } from './SightRow';

const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const SUN_RADIUS = 12;
const MOON_RADIUS = 17;
const PAIRED_SIZE = 25;

function SunPicture({ obscuration = 0 }) {
  const { colors, convertColor } = useTheme();
  const glowId = useSvgId('sun');
  // The covered area falls almost linearly as the centres part.
  const moonOffset = 1.6 * SUN_RADIUS * (1 - obscuration);
  return (
    <SvgPicture width={SIZE} height={SIZE}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.5} stopColor={colors.amber} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.amber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...CENTER} r={SIZE / 2} fill={`url(#${glowId})`} />
      <Circle {...CENTER} r={SUN_RADIUS} fill={convertColor('#ffdf80')} />
      {obscuration > 0 && (
        <Circle {...CENTER} cx={CENTER.cx + moonOffset} r={SUN_RADIUS} fill={colors.card} />
      )}
    </SvgPicture>
  );
}

function LunarEclipsePicture() {
  const { convertColor } = useTheme();
  return (
    <SvgPicture width={SIZE} height={SIZE}>
      <MoonFigure x={CENTER.cx} y={CENTER.cy} radius={MOON_RADIUS} illuminatedFraction={1} />
      <Circle {...CENTER} r={MOON_RADIUS} fill={convertColor('#8a2408')} fillOpacity={0.7} />
    </SvgPicture>
  );
}

function PairingPicture({ event: { objectIds, jdUt }, place }) {
  const [brighterId, fainterId] = objectIds;
  return (
    <View style={styles.pairing}>
      {brighterId === 'moon' ? (
        <MoonDisc size={PAIRED_SIZE} time={createAstronomicalTime(jdUt)} observer={place} />
      ) : (
        <PlanetPicture planet={brighterId} size={PAIRED_SIZE} />
      )}
      <PlanetPicture planet={fainterId} size={PAIRED_SIZE - 4} style={styles.companion} />
    </View>
  );
}

export function EventPicture({ event, place }) {
  switch (event.kind) {
    case 'pairing':
      return <PairingPicture event={event} place={place} />;
    case 'showerPeak':
      return <ShowerPicture size={SIZE} />;
    case 'lunarEclipse':
      return <LunarEclipsePicture />;
    case 'season':
    case 'solarEclipse':
      return <SunPicture obscuration={event.obscuration} />;
    default:
      return <PlanetPicture planet={event.objectIds[0]} size={SIZE} />;
  }
}

const styles = StyleSheet.create({
  pairing: { width: SIZE, height: SIZE },
  companion: { position: 'absolute', right: -1, bottom: -1 },
});
