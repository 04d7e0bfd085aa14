import { useMemo } from 'react';
import { View } from 'react-native';

import { convertVectorToEquatorial } from '../astronomy';
import { listLineStars } from '../content/listLineStars';
import { computeCatalogDirection, getSkyObject } from '../content/skyObjects';
import { getStarColor } from '../content/starColor';
import { MoonDisc } from './MoonDisc';
import { PlanetPicture } from './PlanetPicture';
import { StarChart } from './StarChart';
import { ChartMarker } from './starChart/ChartMarker';
import { createFittedProjection } from './starChart/chartProjection';
import { SvgPicture } from './svg/SvgPicture';
import { useStyles } from './ThemeContext';

const SIZE = 44;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const SUN_MARKER = { point: CENTER, radius: 11, color: '#ffd27a' };
const FINDER_MARKERS = [{ point: CENTER, radius: 1.6, ringRadius: 8, color: '#c4b5fd' }];
const FINDER_FOV_DEG = 30;

function GlowingDisc({ marker }) {
  return (
    <SvgPicture width={SIZE} height={SIZE}>
      <ChartMarker marker={marker} />
    </SvgPicture>
  );
}

/** A figure's lines, or a ring on the stars around an object that has none. */
function FinderChart({ object, jdTt }) {
  const { lines } = object.record;
  const projection = useMemo(() => {
    const options = { width: SIZE, height: SIZE, padding: 5, jdTt };
    if (lines)
      return createFittedProjection({ ...options, stars: listLineStars(lines), minFovDeg: 5 });
    const { raDeg, decDeg } = convertVectorToEquatorial(computeCatalogDirection(object, jdTt));
    const stars = [{ raJ2000: raDeg, decJ2000: decDeg }];
    return createFittedProjection({ ...options, stars, minFovDeg: FINDER_FOV_DEG });
  }, [object, lines, jdTt]);

  return (
    <StarChart
      projection={projection}
      lines={lines}
      markers={lines ? [] : FINDER_MARKERS}
      magnitudeLimit={lines ? 3 : 4}
      hasBackground={false}
      hasMilkyWay={false}
      hasConstellationLines={false}
    />
  );
}

export function SkyObjectArt({ objectId, time, place }) {
  const object = getSkyObject(objectId);
  const { id, kind, record } = object;
  if (kind === 'sun') return <GlowingDisc marker={SUN_MARKER} />;
  if (kind === 'moon') return <MoonDisc size={32} time={time} observer={place} />;
  if (kind === 'planet') return <PlanetPicture planet={id} size={40} />;
  if (kind !== 'star') return <FinderChart object={object} jdTt={time.jdTt} />;
  const radius = 4.2 - 0.45 * record.mag;
  return <GlowingDisc marker={{ point: CENTER, radius, color: getStarColor(record.bv) }} />;
}

/** A 44-point tile that shows any sky object. */
export function SkyObjectPicture({ objectId, time, place }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <SkyObjectArt objectId={objectId} time={time} place={place} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.nightSky,
  },
});
