import * as v from 'valibot';

import { NIGHT_FRAMES } from '../../test/skyFrames';
import { computeTargetVisibility, FULL_VISIBILITY } from '../../test/skyVisibility';
import {
  MINUTES_PER_DAY,
  computeBodyStates,
  computeSeparationDeg,
  createAstronomicalTime,
} from '../astronomy';
import { computeLunarEclipse, computeSolarObscuration } from '../astronomy/eclipses';
import { isSkyLocked } from '../store/accessPolicy';
import { PLACE_SCHEMA } from '../store/placeSchema';
import { getPresetPlace } from '../store/skyViewSlice';
import { formatFullDate } from '../utils/formatTime';
import { getNight, getNights, resolveNightPreset } from './nights';
import { getNightThumbnail } from './nightThumbnails';
import { computeObjectState } from './skyObjects';

// The limits are three segments and two lines of caption on the smallest phone.
const VIEW_SCHEMA = v.object({
  label: v.pipe(v.string(), v.maxLength(14)),
  caption: v.pipe(v.string(), v.maxLength(88)),
  moment: v.object({ year: v.number() }),
  camera: v.object({
    targetId: v.string(),
    fovDeg: v.pipe(v.number(), v.minValue(1), v.maxValue(100)),
  }),
});

const NIGHT_SCHEMA = v.strictObject({
  id: v.string(),
  title: v.string(),
  pro: v.boolean(),
  place: PLACE_SCHEMA,
  note: v.pipe(v.string(), v.minLength(200)),
  views: v.pipe(v.array(VIEW_SCHEMA), v.minLength(2), v.maxLength(3)),
  sources: v.pipe(v.array(v.object({ title: v.string(), publisher: v.string() })), v.nonEmpty()),
});

function resolveView(nightId, viewIndex = 0) {
  const night = getNight(nightId);
  const preset = resolveNightPreset(night, night.views[viewIndex]);
  const place = getPresetPlace(preset);
  return { preset, place, ...computeBodyStates(createAstronomicalTime(preset.jd), place) };
}

test('of the eleven nights, that of 7 BC is free', () => {
  const freeNights = getNights().filter(({ pro }) => !pro);
  expect(getNights()).toHaveLength(11);
  expect(freeNights.map(({ id }) => id)).toEqual(['jupiter-saturn']);
});

describe.each(getNights())('$id', (night) => {
  test('matches the schema', () => {
    expect(v.safeParse(NIGHT_SCHEMA, night).issues).toBeUndefined();
  });

  test('has a thumbnail', () => {
    expect(getNightThumbnail(night.id)).toBeDefined();
  });

  describe.each(night.views)('$label', (view) => {
    const { camera, highlight = [], subjectIds = [] } = view;
    const preset = resolveNightPreset(night, view);
    const place = getPresetPlace(preset);

    test.each([...new Set([camera.targetId, ...highlight, ...subjectIds])])('shows %s', (id) => {
      expect(computeTargetVisibility(id, preset, place, NIGHT_FRAMES)).toEqual(FULL_VISIBILITY);
    });

    test('opens for everyone who can open the night', () => {
      expect(isSkyLocked(preset.jd, place, { pro: night.pro })).toBe(false);
    });
  });
});

// Expected values are quoted in the text or, where more precise, from Swiss Ephemeris 2.10.
describe('the computed sky agrees with the text', () => {
  test.each([
    [0, '29 May 7 BC (Julian)', 0.98],
    [1, '1 October 7 BC (Julian)', 0.97],
    [2, '5 December 7 BC (Julian)', 1.05],
  ])('view %i of 7 BC is the conjunction of %s', (viewIndex, date, separationDeg) => {
    const { preset, place, jupiter, saturn } = resolveView('jupiter-saturn', viewIndex);
    expect(formatFullDate(preset.jd, place)).toBe(date);
    expect(computeSeparationDeg(jupiter.direction, saturn.direction)).toBeCloseTo(separationDeg, 1);
  });

  test('the five planets of 1953 BC span 4.3°, from Venus to Jupiter', () => {
    const { venus, jupiter } = resolveView('five-planets');
    expect(computeSeparationDeg(venus.direction, jupiter.direction)).toBeCloseTo(4.33, 1);
  });

  test('four planets of 1953 BC span one lunar diameter, 0.5°', () => {
    const { mercury, venus, mars, saturn } = resolveView('five-planets', 1);
    const directions = [mercury, venus, mars, saturn].map(({ direction }) => direction);
    const separationsDeg = directions.flatMap((first) =>
      directions.map((second) => computeSeparationDeg(first, second)),
    );
    expect(Math.max(...separationsDeg)).toBeCloseTo(0.5, 1);
  });

  test('Venus and Jupiter are closer than the eye resolves, 1′, but their discs do not touch', () => {
    const { venus, jupiter } = resolveView('venus-jupiter');
    const separationDeg = computeSeparationDeg(venus.direction, jupiter.direction);
    expect(separationDeg).toBeLessThan(1 / 60);
    expect(separationDeg).toBeGreaterThan(venus.angularRadiusDeg + jupiter.angularRadiusDeg);
  });

  test.each(['assyrian-eclipse', 'thales-eclipse'])('%s covers at least 98%% of the Sun', (id) => {
    const { sun, moon } = resolveView(id);
    expect(computeSolarObscuration(sun, moon)).toBeGreaterThan(0.98);
  });

  test('the eclipse of 1504 has umbral magnitude 1.096', () => {
    const { sun, moon } = resolveView('columbus-eclipse');
    expect(computeLunarEclipse(sun, moon).umbralMagnitude).toBeCloseTo(1.096, 1);
  });

  test.each([
    [22, true],
    [25, false],
  ])('%i minutes after its maximum the eclipse of 1504 is total: %s', (minutes, isTotal) => {
    const { preset, place } = resolveView('columbus-eclipse');
    const time = createAstronomicalTime(preset.jd + minutes / MINUTES_PER_DAY);
    const { sun, moon } = computeBodyStates(time, place);
    expect(computeLunarEclipse(sun, moon).umbralMagnitude > 1).toBe(isTotal);
  });

  test.each([
    [0, ['mars', 'jupiter', 'saturn']],
    [2, ['saturn']],
  ])('in view %i the planets within 10° of Kepler’s star are %j', (viewIndex, expectedIds) => {
    const { preset, place, ...bodies } = resolveView('kepler-star', viewIndex);
    const star = computeObjectState('supernova:1604', createAstronomicalTime(preset.jd), place);
    const nearbyIds = ['mars', 'jupiter', 'saturn'].filter(
      (id) => computeSeparationDeg(bodies[id].direction, star.direction) < 10,
    );
    expect(nearbyIds).toEqual(expectedIds);
  });

  test('Jupiter and Saturn are 0.1° apart in 2020', () => {
    const { jupiter, saturn } = resolveView('great-conjunction');
    expect(computeSeparationDeg(jupiter.direction, saturn.direction)).toBeCloseTo(0.1, 2);
  });

  test('the Sun is up in the daytime view of the supernova of 1054', () => {
    expect(resolveView('supernova-1054', 1).sun.altitudeDeg).toBeGreaterThan(5);
  });
});
