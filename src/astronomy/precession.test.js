import { computeErrorArcmin, readReferenceTable } from '../../test/referenceTables';
import { normalizeSignedDegrees } from './angles';
import { computeSiderealTime } from './earthRotation';
import { computeObliquity, computePrecessionMatrix } from './precession';
import { convertVectorToEquatorial } from './vectors';

const ROWS = readReferenceTable('orientation');

test.each([
  ['equinox', 0],
  ['pole', 6],
])('the %s of date matches ERFA within 0.01′', (name, matrixOffset) => {
  for (const row of ROWS) {
    const axis = computePrecessionMatrix(row.jd_tt).slice(matrixOffset, matrixOffset + 3);
    const { raDeg, decDeg } = convertVectorToEquatorial(axis);
    const expected = [row[`${name}_ra_deg`], row[`${name}_dec_deg`]];
    expect(computeErrorArcmin([raDeg, decDeg], expected)).toBeLessThan(0.01);
  }
});

test('the obliquity matches ERFA', () => {
  for (const row of ROWS) {
    expect(computeObliquity(row.jd_tt)).toBeCloseTo(row.obliquity_deg, 5);
  }
});

test('sidereal time matches the reference', () => {
  for (const row of ROWS) {
    const siderealTimeDeg = computeSiderealTime({ jdUt: row.jd_ut, jdTt: row.jd_tt });
    expect(normalizeSignedDegrees(siderealTimeDeg - row.gmst_deg)).toBeCloseTo(0, 4);
  }
});
