import { memo } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { clampValue } from '../astronomy';
import { Glow } from './svg/Glow';
import { SvgPicture } from './svg/SvgPicture';
import { usePalette } from './usePalette';
import { getCityLightPath, getLandPath, projectLocation } from './worldMapPaths';

const COLORS = { ocean: '#0a1129', land: '#1f2c57', cityLight: '#ffd98a' };
const NORTH_LIMIT_DEG = 86;
const SOUTH_LIMIT_DEG = -60;
const TILE_SIZE = 44;
const TILE_SPAN_DEG = 64;

const NightEarth = memo(function NightEarth({ hasCityLights }) {
  const { land, cityLight, amber, constellation } = usePalette(COLORS);
  return (
    <>
      <Path
        d={getLandPath()}
        fill={land}
        stroke={constellation}
        strokeOpacity={0.4}
        strokeWidth={hasCityLights ? 0.4 : 0.9}
        strokeLinejoin="round"
      />
      {hasCityLights && (
        <G fill="none" strokeLinecap="round">
          <Path d={getCityLightPath()} stroke={amber} strokeOpacity={0.1} strokeWidth={2.6} />
          <Path d={getCityLightPath()} stroke={cityLight} strokeOpacity={0.8} strokeWidth={0.65} />
        </G>
      )}
    </>
  );
});

function PlaceMarker({ x, y, radius }) {
  const { accentText, background } = usePalette(COLORS);
  return (
    <>
      <Glow x={x} y={y} radius={4.5 * radius} fill={accentText} />
      <Circle
        testID="place-marker"
        cx={x}
        cy={y}
        r={radius}
        fill={accentText}
        stroke={background}
        strokeWidth={radius / 3}
      />
    </>
  );
}

/**
 * The Earth at night. `lat` and `lon` are each optional and draw their own line; together they also
 * draw a marker. A latitude beyond the map is drawn at its edge.
 */
export function WorldMap({ width, lat, lon }) {
  const { ocean, accentText } = usePalette(COLORS);
  const scale = width / 360;
  const height = Math.round((NORTH_LIMIT_DEG - SOUTH_LIMIT_DEG) * scale);
  const x = lon === undefined ? null : (lon + 180) * scale;
  const y = lat === undefined ? null : clampValue((NORTH_LIMIT_DEG - lat) * scale, 0, height);

  return (
    <SvgPicture width={width} height={height} style={{ backgroundColor: ocean }}>
      <G transform={`scale(${scale}) translate(180 ${NORTH_LIMIT_DEG})`}>
        <NightEarth hasCityLights />
      </G>
      <G stroke={accentText} strokeOpacity={0.7} strokeDasharray="3 3">
        {x !== null && <Line x1={x} x2={x} y1={0} y2={height} />}
        {y !== null && <Line x1={0} x2={width} y1={y} y2={y} />}
      </G>
      {x !== null && y !== null && <PlaceMarker x={x} y={y} radius={4.5} />}
    </SvgPicture>
  );
}

/** A 44-point map centred on `place`. */
export const PlaceTile = memo(function PlaceTile({ place }) {
  const { ocean } = usePalette(COLORS);
  const { x, y } = projectLocation(place);
  const center = TILE_SIZE / 2;
  const scale = TILE_SIZE / TILE_SPAN_DEG;

  return (
    <SvgPicture
      width={TILE_SIZE}
      height={TILE_SIZE}
      style={{ backgroundColor: ocean, borderRadius: 12 }}
    >
      <G transform={`translate(${center} ${center}) scale(${scale}) translate(${-x} ${-y})`}>
        <NightEarth />
      </G>
      <PlaceMarker x={center} y={center} radius={2.8} />
    </SvgPicture>
  );
});
