import { Libration, MakeTime } from 'astronomy-engine';
import { computeLunarAxes } from './lunarOrientation';
import {
  computeEclipticPosition,
  convertEquatorialToVector,
  convertVectorToEquatorial,
  normalizeSignedDegrees,
  scaleVector,
  transformVector,
  J2000_JD,
} from '.';

test.each(['1992-04-12', '2026-12-14', '2027-01-01'])(
  'the libration on %s agrees with astronomy-engine',
  (date) => {
    const time = MakeTime(new Date(date));
    const jdTt = J2000_JD + time.tt;
    const { longitudeDeg, latitudeDeg } = computeEclipticPosition('moon', jdTt);
    const earthDirection = scaleVector(convertEquatorialToVector(longitudeDeg, latitudeDeg), -1);
    const subEarth = convertVectorToEquatorial(
      transformVector(computeLunarAxes(jdTt).flat(), earthDirection),
    );
    const expected = Libration(time);
    expect(Math.abs(normalizeSignedDegrees(subEarth.raDeg) - expected.elon)).toBeLessThan(0.1);
    expect(Math.abs(subEarth.decDeg - expected.elat)).toBeLessThan(0.1);
  },
);
