// Each expected value is a figure quoted in the text of a site or a story.
import { computeStateAtMoment } from '../../test/objectStates';
import { MINUTES_PER_DAY } from '../astronomy';
import { getSitePlace } from './sites';
import { getStory } from './stories';

const SIRIUS_ID = 'star:32349';
const THUBAN_ID = 'star:68756';

function computeSiteState(siteId, objectId, moment) {
  return computeStateAtMoment(objectId, moment, getSitePlace(siteId));
}

function findStepMoment(storyId, captionText) {
  return getStory(storyId).steps.find(({ caption }) => caption.includes(captionText)).moment;
}

function computeElapsedMinutes(start, end) {
  return (end.jdUt - start.jdUt) * MINUTES_PER_DAY;
}

test('Giza: Thuban culminates about 1° below the 32.6° slope of the north shaft', () => {
  const thuban = computeSiteState('giza', THUBAN_ID, findStepMoment('giza', 'A narrow shaft'));
  expect(32.6 - thuban.apparentAltitudeDeg).toBeCloseTo(1, 0);
});

test.each([
  [-9499, false],
  [-9099, true],
])('Göbekli Tepe: in the year %i Sirius rises: %s', (year, isExpectedToRise) => {
  const sirius = computeSiteState('gobekli-tepe', SIRIUS_ID, { year, event: 'transit' });
  expect(sirius.apparentAltitudeDeg > 0).toBe(isExpectedToRise);
});

test('Goseck: the shortest day lasts between seven and eight hours', () => {
  const [sunrise, sunset] = ['rise', 'set'].map((event) =>
    computeSiteState('goseck', 'sun', { year: -4799, season: 'decemberSolstice', event }),
  );
  expect(Math.floor(computeElapsedMinutes(sunrise, sunset) / 60)).toBe(7);
});

test('Machu Picchu: the skyline delays the solstice sunrise by about an hour', () => {
  const moment = { year: 1450, season: 'juneSolstice', event: 'rise' };
  const levelSunrise = computeSiteState('machu-picchu', 'sun', { ...moment, altitudeDeg: 0 });
  const sunrise = computeSiteState('machu-picchu', 'sun', moment);
  expect(Math.abs(computeElapsedMinutes(levelSunrise, sunrise) - 60)).toBeLessThan(10);
});

test('Karnak: the midsummer Sun sets about 2° short of the axis, 296.9°', () => {
  const moment = { year: -1949, season: 'juneSolstice', event: 'set' };
  expect(296.9 - computeSiteState('karnak', 'sun', moment).azimuthDeg).toBeCloseTo(2, 0);
});

test.each([
  ['set', 4, 29, 285.42],
  ['set', 8, 12, 285.42],
  ['rise', 2, 11, 105.42],
  ['rise', 10, 29, 105.42],
])(
  'Teotihuacan: the Sun’s %s in month %i on day %i is at %f°',
  (event, month, day, expectedDeg) => {
    const sun = computeSiteState('teotihuacan', 'sun', { year: 2026, month, day, event });
    expect(sun.azimuthDeg).toBeCloseTo(expectedDeg, 0);
  },
);

test('Chichén Itzá: the noon Sun of the story is at the zenith', () => {
  const moment = findStepMoment('chichen-itza', 'straight overhead');
  expect(computeSiteState('chichen-itza', 'sun', moment).altitudeDeg).toBeCloseTo(90, 0);
});

test.each([1000, 1008])(
  'Chichén Itzá: in %i Venus sets about 2° beyond the Caracol’s stair, 297.5°',
  (year) => {
    const venus = computeSiteState('chichen-itza', 'venus', {
      year,
      month: 4,
      day: 26,
      event: 'set',
    });
    expect(venus.azimuthDeg - 297.5).toBeCloseTo(2, 0);
  },
);

test('Chankillo: ten days from the equinox, sunrise has moved by the tower spacing, 3.9°', () => {
  const moment = { year: -299, season: 'septemberEquinox', event: 'rise', altitudeDeg: 7.5 };
  const [first, last] = [0, 10].map((offsetDays) =>
    computeSiteState('chankillo', 'sun', { ...moment, offsetDays }),
  );
  expect(last.azimuthDeg - first.azimuthDeg).toBeCloseTo(3.9, 0);
});

describe('Callanish: the Moon of the major standstill', () => {
  const moment = { ...findStepMoment('callanish', 'barely two degrees'), offsetMinutes: 0 };

  test('culminates at about 2°', () => {
    expect(computeSiteState('callanish', 'moon', moment).apparentAltitudeDeg).toBeCloseTo(2, 0);
  });

  test('is up for between two and three hours', () => {
    const moonrise = computeSiteState('callanish', 'moon', { ...moment, event: 'rise' });
    const moonset = computeSiteState('callanish', 'moon', {
      ...moment,
      event: 'set',
      offsetDays: 1,
    });
    expect(Math.floor(computeElapsedMinutes(moonrise, moonset) / 60)).toBe(2);
  });
});
