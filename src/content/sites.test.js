import * as v from 'valibot';

import releasedViewpointIds from '../../test/fixtures/releasedViewpointIds.json';
import { TEST_NOW_JD_UT } from '../../test/time';
import { createAstronomicalTime, normalizeSignedDegrees } from '../astronomy';
import { getLocalDateTime } from '../utils/localTime';
import { resolveSitePreset } from './sitePresets';
import { getSite, getSitePlace, getSites, getSkylineAltitude } from './sites';
import { computeObjectState } from './skyObjects';

const FREE_START_JD = 625673.5;

const TEXT = v.pipe(v.string(), v.nonEmpty());
const createRangeSchema = (minimum, maximum) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
const createListSchema = (schema) => v.pipe(v.array(schema), v.nonEmpty());
const AZIMUTH = createRangeSchema(0, 360);

function createSiteSchema(viewpointIds) {
  const viewpointId = v.picklist(viewpointIds);
  return v.object({
    name: TEXT,
    title: TEXT,
    region: TEXT,
    lat: createRangeSchema(-90, 90),
    lon: createRangeSchema(-180, 180),
    elevationM: v.number(),
    timeZone: TEXT,
    builtYear: createRangeSchema(-14999, 2000),
    pro: v.boolean(),
    description: TEXT,
    alignments: createListSchema(
      v.object({
        label: TEXT,
        note: TEXT,
        body: v.picklist(['sun', 'moon', 'star', 'planet']),
        azimuthDeg: AZIMUTH,
        altitudeDeg: v.number(),
        status: v.picklist(['established', 'plausible', 'disputed']),
        basis: v.picklist(['published', 'computed', 'estimated', 'solved']),
        viewpointId,
      }),
    ),
    skyline: createListSchema(v.tuple([AZIMUTH, createRangeSchema(-2, 45)])),
    eventViewpointIds: v.objectWithRest(
      {
        nearBuiltYear: v.optional(v.record(v.string(), viewpointId)),
      },
      viewpointId,
    ),
    eventOrbit: v.object({ distanceM: v.number(), eyeHeightM: v.number(), offsetDeg: v.number() }),
    suggestedDates: createListSchema(v.object({ title: TEXT, viewpointId })),
    plan: v.object({ centre: v.tuple([v.number(), v.number()]), radiusM: v.number() }),
    approximations: TEXT,
    sources: createListSchema(TEXT),
  });
}

test('there are 18 sites, of which five are free', () => {
  expect(new Set(getSites().map(({ id }) => id)).size).toBe(18);
  expect(
    getSites()
      .filter(({ pro }) => !pro)
      .map(({ id }) => id),
  ).toEqual(['stonehenge', 'giza', 'chichen-itza', 'machu-picchu', 'angkor-wat']);
});

test('a manual place has a flat skyline, even with the id of a site', () => {
  expect(getSkylineAltitude({ id: 'machu-picchu', source: 'manual' }, 61.4)).toBe(0);
  expect(getSkylineAltitude(getSitePlace('machu-picchu'), 61.4)).toBe(13.7);
});

test('free sites link only to free dates', () => {
  const presets = getSites()
    .filter(({ pro }) => !pro)
    .flatMap((site) =>
      [...site.alignments, ...site.suggestedDates].map((entry) =>
        resolveSitePreset(site, entry, TEST_NOW_JD_UT),
      ),
    );
  expect(presets.filter(({ jd }) => !(jd > FREE_START_JD))).toEqual([]);
});

test('the Teotihuacan alignments open on dates that their labels name', () => {
  const site = getSite('teotihuacan');
  const dates = site.alignments.map((alignment) =>
    getLocalDateTime(resolveSitePreset(site, alignment).jd, site),
  );
  expect(dates).toMatchObject([
    { month: 8, day: 12 },
    { month: 2, day: 11 },
  ]);
});

describe.each(getSites())('$id', (site) => {
  test('has a complete record', () => {
    const viewpointIds = site.viewpoints.map(({ id }) => id);
    const { issues = [] } = v.safeParse(createSiteSchema(viewpointIds), site);
    expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  test('keeps every viewpoint id that a stored view can hold', () => {
    const viewpointIds = site.viewpoints.map(({ id }) => id);
    expect(viewpointIds).toEqual(expect.arrayContaining(releasedViewpointIds[site.id] ?? []));
  });

  test('has a skyline in strictly ascending azimuth', () => {
    const azimuths = site.skyline.map(([azimuthDeg]) => azimuthDeg);
    expect(azimuths).toEqual([...new Set(azimuths)].sort((first, second) => first - second));
  });

  // The loosest claims, the Station Stones and Callanish's west row, miss by about 3°.
  test.each(site.alignments)('shows the body near the line of $id', (alignment) => {
    const { jd, highlight } = resolveSitePreset(site, alignment);
    const state = computeObjectState(
      highlight?.[0] ?? alignment.body,
      createAstronomicalTime(jd),
      site,
    );
    expect(Math.abs(normalizeSignedDegrees(state.azimuthDeg - alignment.azimuthDeg))).toBeLessThan(
      3.5,
    );
    expect(Math.abs(state.altitudeDeg - alignment.altitudeDeg)).toBeLessThan(3.5);
  });
});
