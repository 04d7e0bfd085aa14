export const FLAT_SKYLINE = [[0, 0]];

/**
 * Returns the apparent altitude in degrees of a skyline profile at azimuthDeg. The profile is a
 * list of [azimuthDeg, altitudeDeg] in ascending azimuth, linear between points and across north.
 */
export function interpolateSkyline(skyline, azimuthDeg) {
  const firstAzimuthDeg = skyline[0][0];
  const wrappedAzimuthDeg = azimuthDeg - 360 * Math.floor((azimuthDeg - firstAzimuthDeg) / 360);
  let index = 0;
  while (index + 1 < skyline.length && skyline[index + 1][0] <= wrappedAzimuthDeg) {
    index += 1;
  }
  const [startAzimuthDeg, startAltitudeDeg] = skyline[index];
  const [endAzimuthDeg, endAltitudeDeg] = skyline[index + 1] ?? [
    firstAzimuthDeg + 360,
    skyline[0][1],
  ];
  const fraction = (wrappedAzimuthDeg - startAzimuthDeg) / (endAzimuthDeg - startAzimuthDeg);
  return startAltitudeDeg + fraction * (endAltitudeDeg - startAltitudeDeg);
}
