import * as v from 'valibot';

import { STORY_FRAMES } from '../../test/skyFrames';
import {
  computeTargetVisibility,
  FULL_VISIBILITY,
  isDirectionInFrame,
} from '../../test/skyVisibility';
import { TEST_NOW_JD_UT } from '../../test/time';
import { applyRefraction, computeHorizontalPosition, createAstronomicalTime } from '../astronomy';
import { isSkyLocked } from '../store/accessPolicy';
import { formatFullDate } from '../utils/formatTime';
import { getSite, getSitePlace } from './sites';
import { countYearsUntilBuilt, getViewpoint } from './siteViews';
import { getStories, getStory } from './stories';
import { resolveStepPresets } from './storyPresets';
import { getStoryThumbnail } from './storyThumbnails';

// The length limits are four lines of caption and two of footnote on the smallest phone.
function createStepSchema(site) {
  return v.strictObject({
    caption: v.pipe(v.string(), v.minLength(40), v.maxLength(140)),
    footnote: v.optional(v.pipe(v.string(), v.maxLength(100))),
    alignmentId: v.optional(v.picklist(site.alignments.map(({ id }) => id))),
    viewpointId: v.custom((id) => getViewpoint(site, id).id === id),
    moment: v.looseObject({}),
    camera: v.looseObject({}),
    opening: v.optional(
      v.strictObject({
        moment: v.optional(v.looseObject({})),
        camera: v.optional(v.looseObject({})),
      }),
    ),
    targetId: v.optional(v.string()),
    highlight: v.optional(v.array(v.string())),
    markers: v.optional(v.array(v.string())),
    markerAltitudeDeg: v.optional(v.number()),
    landmarks: v.optional(
      v.array(
        v.strictObject({ label: v.string(), position: v.pipe(v.array(v.number()), v.length(3)) }),
      ),
    ),
    layers: v.optional(v.record(v.string(), v.boolean())),
  });
}

test('of the eight stories, Stonehenge and Giza are free', () => {
  const freeStories = getStories().filter(({ pro }) => !pro);
  expect(getStories()).toHaveLength(8);
  expect(freeStories.map(({ id }) => id)).toEqual(['stonehenge', 'giza']);
});

describe.each(getStories())('$id', (story) => {
  const site = getSite(story.placeId);
  const place = getSitePlace(story.placeId);

  test('has five to eight steps', () => {
    expect(story.steps.length).toBeGreaterThanOrEqual(5);
    expect(story.steps.length).toBeLessThanOrEqual(8);
  });

  test('has a thumbnail', () => {
    expect(getStoryThumbnail(story.id)).toBeDefined();
  });

  describe.each(story.steps)('step index %#', (step) => {
    const { start, end } = resolveStepPresets(story, step, TEST_NOW_JD_UT);
    const objectIds = [step.targetId, ...(step.highlight ?? [])].filter(Boolean);

    test('matches the schema', () => {
      expect(v.safeParse(createStepSchema(site), step).issues).toBeUndefined();
    });

    test('names an object, a marker or a landmark', () => {
      expect([...objectIds, ...end.markers]).not.toEqual([]);
    });

    for (const objectId of objectIds) {
      test(`shows ${objectId}`, () => {
        expect(computeTargetVisibility(objectId, end, place, STORY_FRAMES)).toEqual(
          FULL_VISIBILITY,
        );
      });
    }

    for (const marker of end.markers) {
      test(`frames ${marker.id}`, () => {
        expect(isDirectionInFrame(marker, end, STORY_FRAMES)).toBe(true);
      });
    }

    test('starts after the monument is built', () => {
      expect(countYearsUntilBuilt(site, Math.min(start.jd, end.jd))).toBe(0);
    });

    test('opens for everyone who can open the story', () => {
      expect(isSkyLocked(Math.min(start.jd, end.jd), place, { pro: story.pro })).toBe(false);
    });
  });
});

describe('the last step at Stonehenge', () => {
  const story = getStory('stonehenge');
  const place = getSitePlace('stonehenge');
  const { jd } = resolveStepPresets(story, story.steps.at(-1), TEST_NOW_JD_UT).end;

  test('is on the solstice of 2500 BC', () => {
    expect(formatFullDate(jd, place)).toBe('14 July 2500 BC (Julian)');
  });

  test('has the Sun within 0.5° of the published axis, 49.9° at altitude 0.57°', () => {
    const sun = computeHorizontalPosition('sun', createAstronomicalTime(jd), place);
    expect(sun.azimuthDeg).toBeCloseTo(49.9, 0);
    expect(applyRefraction(sun.altitudeDeg)).toBeCloseTo(0.57, 0);
  });
});
