import { AMESBURY } from '../../test/places';
import { LESSON_FRAMES } from '../../test/skyFrames';
import { computeTargetVisibility, FULL_VISIBILITY } from '../../test/skyVisibility';
import { TEST_NOW_JD_UT } from '../../test/time';
import {
  SYNODIC_MONTH_DAYS,
  applyRefraction,
  computeBodyStates,
  computeMoonPhase,
  computeSeparationDeg,
  createAstronomicalTime,
} from '../astronomy';
import { listChineseMonths } from '../astronomy/chineseCalendar';
import { isSkyLocked } from '../store/accessPolicy';
import { getLesson, getLessons, getTopicLessons, getTopics, listLessonSections } from './lessons';
import { getLessonRowThumbnail, getLessonThumbnail } from './lessonThumbnails';
import { getSitePlace } from './sites';
import { resolveSkyPreset } from './skyPresets';

function resolveSkyLink(skyLink) {
  const preset = resolveSkyPreset(skyLink, {
    homePlace: AMESBURY,
    nowJdUt: TEST_NOW_JD_UT,
  });
  const place = preset.placeId ? getSitePlace(preset.placeId) : (preset.place ?? AMESBURY);
  return { preset, place };
}

function computeLinkBodies(skyLink) {
  const { preset, place } = resolveSkyLink(skyLink);
  return computeBodyStates(createAstronomicalTime(preset.jd), place, ['sun', 'moon']);
}

test('the five topics hold 17 lessons, numbered from 1', () => {
  const orders = getTopics().map(({ id }) =>
    getTopicLessons(id)
      .map((lesson) => lesson.order)
      .join(''),
  );
  expect(orders).toEqual(['123', '123', '12345', '123', '123']);
});

test('no choice index is correct in 40% of the predictions', () => {
  const indexes = getLessons().flatMap(({ predictions }) =>
    predictions.map(({ correctIndex }) => correctIndex),
  );
  const counts = [0, 1, 2].map((position) => indexes.filter((index) => index === position).length);
  expect(Math.max(...counts) / indexes.length).toBeLessThan(0.4);
});

test('a prediction is listed with the section that it names', () => {
  const prediction = { beforeSection: 'Second' };
  const bodyMd = 'Introduction\n\n## First\n\nOne\n\n## Second\n\nTwo';
  expect(listLessonSections({ bodyMd, predictions: [prediction] })).toEqual([
    { heading: '', markdown: 'Introduction', predictions: [] },
    { heading: 'First', markdown: '## First\n\nOne', predictions: [] },
    { heading: 'Second', markdown: '## Second\n\nTwo', predictions: [prediction] },
  ]);
});

describe.each(getLessons())('$id', (lesson) => {
  const { bodyMd, predictions, skyLink } = lesson;

  test('is free only if it is the first of its topic', () => {
    expect(lesson.pro).toBe(lesson.order > 1);
  });

  test('has 300 to 500 words', () => {
    const wordCount = bodyMd.replaceAll('## ', '').split(/\s+/).length;
    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  test('uses only paragraphs, level-2 headings and emphasis', () => {
    expect(bodyMd).not.toMatch(/^(# |###|[-*+>] |\d+[.)] )|[`|[\]]/m);
  });

  test('has both thumbnails', () => {
    expect(getLessonRowThumbnail(lesson.id)).toBeDefined();
    expect(getLessonThumbnail(lesson.id)).toBeDefined();
  });

  test('has at least two sources', () => {
    expect(
      lesson.sources.filter(({ title, publisher }) => title && publisher).length,
    ).toBeGreaterThan(1);
  });

  test('shows each prediction once, in order, after the introduction', () => {
    const [, ...sections] = listLessonSections(lesson);
    expect(sections.flatMap((section) => section.predictions)).toEqual(predictions);
  });

  test('has distinct prediction ids', () => {
    expect(new Set(predictions.map(({ id }) => id)).size).toBe(predictions.length);
  });

  test('has at least two different values of correctIndex', () => {
    expect(new Set(predictions.map(({ correctIndex }) => correctIndex)).size).toBeGreaterThan(1);
  });

  test.each(predictions)(
    'prediction $id has distinct choices and an explained answer',
    (prediction) => {
      expect(new Set(prediction.choices).size).toBe(prediction.choices.length);
      expect(prediction.choices[prediction.correctIndex]).toBeDefined();
      expect(prediction.explanation.length).toBeGreaterThan(40);
    },
  );

  test.each([...new Set([skyLink.targetId, ...(skyLink.highlight ?? [])])])(
    'its sky link shows %s between the caption and the time panel',
    (objectId) => {
      const { preset, place } = resolveSkyLink(skyLink);
      expect(computeTargetVisibility(objectId, preset, place, LESSON_FRAMES)).toEqual(
        FULL_VISIBILITY,
      );
    },
  );

  test('its sky link opens for everyone who can open the lesson', () => {
    const { preset, place } = resolveSkyLink(skyLink);
    expect(isSkyLocked(preset.jd, place, { pro: lesson.pro })).toBe(false);
  });
});

describe('sky link captions', () => {
  test('saros: the Moon covers the whole Sun', () => {
    const { sun, moon } = computeLinkBodies(getLesson('saros').skyLink);
    expect(computeSeparationDeg(sun.direction, moon.direction)).toBeLessThan(
      moon.angularRadiusDeg - sun.angularRadiusDeg,
    );
  });

  test('ice-ages: the midnight Sun of 9000 BC is below the horizon today', () => {
    const { skyLink } = getLesson('ice-ages');
    const moment = { year: 2026, season: 'juneSolstice', event: 'transit', offsetMinutes: 720 };
    const { sun } = computeLinkBodies({ ...skyLink, moment });
    expect(applyRefraction(sun.altitudeDeg + sun.angularRadiusDeg)).toBeLessThan(0);
  });

  test('chinese-calendar: the date is the 15th of month 8', () => {
    const { preset } = resolveSkyLink(getLesson('chinese-calendar').skyLink);
    const { startDay } = listChineseMonths(2025).find(({ number }) => number === 8);
    expect(Math.round(preset.jd) - startDay + 1).toBe(15);
  });

  test.each([
    ['celtic-calendar', 6],

    ['metonic-cycle', 2.5],
  ])('%s: the Moon is about %d days old', (lessonId, expectedAgeDays) => {
    const { preset } = resolveSkyLink(getLesson(lessonId).skyLink);
    const ageDays = (computeMoonPhase(preset.jd) / 360) * SYNODIC_MONTH_DAYS;
    expect(ageDays).toBeCloseTo(expectedAgeDays, 0);
  });
});
