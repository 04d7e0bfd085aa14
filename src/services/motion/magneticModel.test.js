import { computeGeomagneticField } from './magneticModel';

// NOAA's test values for WMM2025, at sea level on 2025.0.
test.each([
  [80, 0, 1.28, 83.21, 55.1785],
  [0, 120, -0.16, -14.93, 41.0643],
  [-80, -120, 68.78, -72, 54.6982],
])(
  'the field at latitude %d, longitude %d matches NOAA',
  (lat, lon, declinationDeg, dipDeg, strengthMicrotesla) => {
    expect(computeGeomagneticField({ lat, lon, elevationM: 0 }, Date.UTC(2025, 0, 1))).toEqual({
      declinationDeg: expect.closeTo(declinationDeg),
      dipDeg: expect.closeTo(dipDeg),
      strengthMicrotesla: expect.closeTo(strengthMicrotesla),
    });
  },
);
