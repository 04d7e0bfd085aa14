// Seeded properties that hold from 15,000 BC to today, at every latitude and longitude.
import { createAstronomicalTime } from '../src/astronomy';
import { createNight, findTonightIndex } from '../src/astronomy/night/night';
import { computeObjectCamera } from '../src/content/objectCamera';
import { formatNextRise } from '../src/content/objectStatus';
import { createSightPreset } from '../src/content/sightPreset';
import { listSkyObjects } from '../src/content/skyObjects';
import { describeView } from '../src/scene/describeView';
import { listObjectsUp } from '../src/screens/search/listObjectsUp';
import { createSeasonEventPreset, listSeasonEvents } from '../src/screens/sky/events/seasonEvents';
import { formatObjectInfo } from '../src/screens/sky/objectInfo';
import { formatEvent, listNightNotes } from '../src/screens/tonight/formatTonight';
import {
  formatClockName,
  formatClockTime,
  formatFullDate,
  formatTimeUncertainty,
} from '../src/utils/formatTime';
import { getLocalDateTime } from '../src/utils/localTime';
import { createSeasonAnchor, findSeasonTime, shiftTime } from '../src/utils/timeTravel';
import { createTestScene } from './createTestScene';
import { listInvalidValues } from './invalidValues';
import { createRandomSkyGenerator, listRandomNights, listRandomSkies } from './randomSky';
import { TEST_NOW_JD_UT } from './time';
import { computeTonight, listUpcomingEvents } from './tonight';

const VIEWPORT = { width: 390, height: 780 };
const ALL_MARKER_GROUPS = { sun: true, moon: true, today: true };

function listInvalidSkies(skies, computeValues) {
  return skies
    .map((sky) => ({ ...sky, invalidValues: listInvalidValues(computeValues(sky)) }))
    .filter(({ invalidValues }) => invalidValues.length > 0);
}

describe('no value is missing or NaN', () => {
  test('in the date and time', () => {
    const invalidSkies = listInvalidSkies(listRandomSkies(1, 300), ({ jdUt, place }) => [
      formatFullDate(jdUt, place),
      formatClockTime(jdUt, place),
      formatClockName(jdUt, place, 'Europe/London'),
      formatTimeUncertainty(jdUt),
    ]);
    expect(invalidSkies).toEqual([]);
  });

  test('in an info card or search result', () => {
    const { getRandomElement } = createRandomSkyGenerator(2);
    const invalidSkies = listInvalidSkies(listRandomSkies(2, 80), ({ jdUt, place }) =>
      ['sun', 'moon', 'mercury', 'pole:north', getRandomElement(listSkyObjects()).id].map((id) => [
        formatObjectInfo(id, jdUt, place),
        formatNextRise(id, jdUt, place),
        computeObjectCamera(id, createAstronomicalTime(jdUt), place, VIEWPORT),
      ]),
    );
    expect(invalidSkies).toEqual([]);
  });

  test.each(['rise', 'set'])('in a season event at sun%s or its markers', (event) => {
    const invalidSkies = listInvalidSkies(listRandomSkies(3, 40), ({ jdUt, place }) => {
      const context = { place, nowJdUt: TEST_NOW_JD_UT, markerGroups: ALL_MARKER_GROUPS };
      return listSeasonEvents(event, place, jdUt).map((seasonEvent) =>
        createSeasonEventPreset(seasonEvent, context),
      );
    });
    expect(invalidSkies).toEqual([]);
  });

  test('in a drawn frame', async () => {
    const { store, drawFrame } = await createTestScene();
    const { getRandomNumber, getRandomElement } = createRandomSkyGenerator(4);
    const skies = listRandomSkies(4, 60).filter(({ place }) => place.source !== 'site');
    const invalidSkies = listInvalidSkies(skies, ({ jdUt, place }) => {
      store.getState().applySkyPreset({
        jd: jdUt,
        place,
        azDeg: getRandomNumber(0, 360),
        altDeg: getRandomElement([-90, 0, 30, 90]),
        fovDeg: getRandomElement([1, 60, 100]),
        layers: { ecliptic: true, grid: true, celestialPole: true, sunPath: true },
      });
      const frame = drawFrame();
      return [
        frame.sky,
        frame.view,
        frame.labels.map(({ rectangle }) => rectangle),
        describeView(frame),
      ];
    });
    expect(invalidSkies).toEqual([]);
  });

  test("in Tonight's notes and upcoming events", () => {
    const invalidSkies = listInvalidSkies(listRandomNights(5, 20), ({ jdUt, place }) => {
      const summary = computeTonight(jdUt, place);
      const events = listUpcomingEvents(summary.night);
      return [
        listNightNotes(summary, 'Europe/London'),
        events.map((event) => [formatEvent(event, place), createSightPreset(event)]),
      ];
    });
    expect(invalidSkies).toEqual([]);
  });
});

test('the empty search always lists something that is up', () => {
  const isEmpty = ({ jdUt, place }) =>
    listObjectsUp(createAstronomicalTime(jdUt), place).length === 0;
  expect(listRandomSkies(6, 20).filter(isEmpty)).toEqual([]);
});

test('Tonight never describes a night that has ended, and skips none', () => {
  const isWrongNight = ({ jdUt, place }) => {
    const nightIndex = findTonightIndex(jdUt, place);
    const hasEnded = (index) => createNight(index, place).endJdUt <= jdUt;
    return hasEnded(nightIndex) || !hasEnded(nightIndex - 1);
  };
  expect(listRandomNights(7, 200).filter(isWrongNight)).toEqual([]);
});

test('a second tap on a season event changes nothing', () => {
  const isUnstable = ({ jdUt, place }) =>
    listSeasonEvents('rise', place, jdUt).some((first) => {
      const { jd } = createSeasonEventPreset(first, { place, nowJdUt: TEST_NOW_JD_UT });
      const events = listSeasonEvents('rise', place, jd);
      const second = events.find(({ season }) => season === first.season);
      return Math.abs(second.jdUt - first.jdUt) > 1e-4;
    });
  expect(listRandomSkies(8, 40).filter(isUnstable)).toEqual([]);
});

test.each(['minute', 'hour', 'day'])('a step back undoes a step of one %s', (unit) => {
  const isDisplaced = ({ jdUt, place }) =>
    Math.abs(shiftTime(shiftTime(jdUt, unit, 1, place), unit, -1, place) - jdUt) > 1e-6;
  expect(listRandomSkies(9, 300).filter(isDisplaced)).toEqual([]);
});

test('travel to a year lands in that year', () => {
  const { getRandomNumber } = createRandomSkyGenerator(10);
  const isInOtherYear = ({ jdUt, place }) => {
    const year = Math.round(getRandomNumber(-14999, 2026));
    const targetJdUt = findSeasonTime(createSeasonAnchor(jdUt, place), year, place);
    return getLocalDateTime(targetJdUt, place).year !== year;
  };
  expect(listRandomSkies(10, 200).filter(isInOtherYear)).toEqual([]);
});
