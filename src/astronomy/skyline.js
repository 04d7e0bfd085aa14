export const FLAT_SKYLINE = [[0, 0]];

/**
 * Returns the apparent altitude in degrees of a skyline profile at azimuthDeg. The profile is a
 * list of [azimuthDeg, altitudeDeg] in ascending azimuth, linear between points and across north.
 */
export function interpolateSkyline(skyline, azimuthDeg) {
  const firstAzimuthDeg = skyline[0][0];
  const wrappedAzimuthDeg = azimuthDeg - 360 * Math.floor((azimuthDeg - firstAzimuthDeg) / 360);
  let index = 0;
  let endIndex = skyline.length;
  while (endIndex - index > 1) {
    const middleIndex = (index + endIndex) >> 1;
    if (skyline[middleIndex][0] <= wrappedAzimuthDeg) index = middleIndex;
    else endIndex = middleIndex;
  }
  const start = skyline[index];
  const end = skyline[endIndex] ?? [firstAzimuthDeg + 360, skyline[0][1]];
  const fraction = (wrappedAzimuthDeg - start[0]) / (end[0] - start[0]);
  return start[1] + fraction * (end[1] - start[1]);
}
