import { clickButton, getButton } from '../../e2e/support/app';
import { applyRefraction, createAstronomicalTime } from '../../src/astronomy';
import { createHorizonMarkers } from '../../src/content/horizonMarkers';
import { resolveMoment } from '../../src/content/skyMoments';
import { computeObjectState } from '../../src/content/skyObjects';
import { AMESBURY, BABYLON, BURGOS, DALLAS, JAMAICA, KAIFENG, SYDNEY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { defineScreenshot } from './defineScreenshot';

const WINTER_NOON_JD = parseJulianDay('2026-12-14T12:00Z');
const WINTER_NIGHT_JD = parseJulianDay('2026-12-14T23:30Z');

function defineSkyScreenshot(name, preset, prepareState) {
  defineScreenshot(`sky-${name}`, { preset }, prepareState);
}

function createCenteredPreset(objectId, jd, place, fovDeg) {
  const state = computeObjectState(objectId, createAstronomicalTime(jd), place);
  return { jd, place, azDeg: state.azimuthDeg, altDeg: applyRefraction(state.altitudeDeg), fovDeg };
}

function createDuskPreset(sunAltitudeDeg, azDeg) {
  const moment = { event: 'set', altitudeDeg: applyRefraction(sunAltitudeDeg) };
  return {
    jd: resolveMoment(moment, AMESBURY, WINTER_NOON_JD).jdUt,
    azDeg,
    altDeg: 19,
    fovDeg: 80,
  };
}

const NIGHT_PRESET = { jd: WINTER_NIGHT_JD, azDeg: 163, altDeg: 27, fovDeg: 90 };

defineSkyScreenshot('noon', { jd: WINTER_NOON_JD, azDeg: 174, altDeg: 19, fovDeg: 80 });
defineScreenshot('sky-day', { tab: 'Sky', now: '2026-12-14T12:00:00Z' }, async (page, capture) => {
  await capture('live');
  await getButton(page, 'Show stars').click();
});
defineSkyScreenshot('sunset', createDuskPreset(0.2, 228));
defineSkyScreenshot('twilight-civil', createDuskPreset(-3, 232));
defineSkyScreenshot('twilight-civil-east', createDuskPreset(-3, 60));
defineSkyScreenshot('twilight-nautical', createDuskPreset(-9, 245));
defineSkyScreenshot('twilight-astronomical', createDuskPreset(-14, 258));
defineSkyScreenshot('night', NIGHT_PRESET);
defineSkyScreenshot('milky-way', {
  jd: parseJulianDay('2026-06-14T09:40Z'),
  place: SYDNEY,
  azDeg: 108,
  altDeg: 27,
  fovDeg: 90,
});
defineSkyScreenshot('info-card', { ...NIGHT_PRESET, selectedObjectId: 'star:32349' });
defineSkyScreenshot('layers', NIGHT_PRESET, (page) => getButton(page, 'Layers').click());
defineSkyScreenshot('reference-lines', {
  ...NIGHT_PRESET,
  azDeg: 10,
  highlight: ['asterism:big-dipper', 'star:68756'],
  layers: { grid: true, celestialPole: true, ground: false },
});
defineSkyScreenshot('markers', {
  ...createDuskPreset(-5, 228),
  layers: { sunPath: true, ecliptic: true },
  markers: createHorizonMarkers(['decemberSolstice:set', 'majorSouth:set', 'minorSouth:set'], {
    place: AMESBURY,
    jdUt: WINTER_NOON_JD,
  }),
});

defineSkyScreenshot('solar-eclipse-card', {
  ...createCenteredPreset('sun', parseJulianDay('2024-04-08T18:42:40Z'), DALLAS, 6),
  selectedObjectId: 'sun',
});
defineScreenshot(
  'sky-event-behind',
  { pro: true, preset: { placeId: 'abu-simbel', jd: WINTER_NOON_JD } },
  async (page) => {
    await getButton(page, 'Events').click();
    await clickButton(page, /^Spring equinox/);
  },
);

const CENTERED_VIEWS = {
  moon: ['moon', parseJulianDay('2026-12-14T17:40Z'), AMESBURY, 1.5],
  crescent: ['moon', parseJulianDay('2027-01-09T09:30Z'), SYDNEY, 80],
  moonlight: ['moon', parseJulianDay('2026-11-22T17:50Z'), AMESBURY, 90],
  saturn: ['saturn', parseJulianDay('2017-06-15T14:00Z'), SYDNEY, 1],
  pleiades: ['deepSky:M45', WINTER_NIGHT_JD, AMESBURY, 6],
  andromeda: ['deepSky:M31', WINTER_NIGHT_JD, AMESBURY, 22],
  'solar-eclipse-partial': ['sun', parseJulianDay('2024-04-08T18:15Z'), DALLAS, 3],
  'solar-eclipse-total': ['sun', parseJulianDay('2024-04-08T18:42:40Z'), DALLAS, 5],
  'solar-eclipse-sky': ['sun', parseJulianDay('2026-08-12T18:29:10Z'), BURGOS, 60],
  'lunar-eclipse': ['moon', 2270453.5278, JAMAICA, 1.8],
  conjunction: ['venus', 1720860.2459, BABYLON, 1],
  supernova: ['supernova:1054', 2106215.42, KAIFENG, 100],
};

for (const [name, view] of Object.entries(CENTERED_VIEWS)) {
  defineSkyScreenshot(name, createCenteredPreset(...view));
}
