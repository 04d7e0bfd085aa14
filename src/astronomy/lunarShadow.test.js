import { NextGlobalSolarEclipse, SearchGlobalSolarEclipse } from 'astronomy-engine';

import { J2000_JD } from './calendar';
import { computeLunarShadow } from './lunarShadow';
import { estimateLunation, findNewMoon } from './lunations';
import { computeSeparationDeg, convertEquatorialToVector } from './vectors';

// July 1991 to August 2045.
const LUNATIONS = Array.from({ length: 670 }, (_, index) => index - 105);

function listReferenceEclipses() {
  const eclipses = [];
  let eclipse = SearchGlobalSolarEclipse(new Date('1991-07-01'));
  while (eclipse.peak.date < new Date('2045-09-01')) {
    eclipses.push({ ...eclipse, lunation: estimateLunation(J2000_JD + eclipse.peak.ut) });
    eclipse = NextGlobalSolarEclipse(eclipse.peak);
  }
  return eclipses;
}

const computeShadow = (lunation) => computeLunarShadow(findNewMoon(lunation));
const referenceEclipses = listReferenceEclipses();
const centralEclipses = referenceEclipses.filter(({ kind }) => kind !== 'partial');

test('the new Moons with an eclipse are those of Astronomy Engine', () => {
  expect(LUNATIONS.filter((lunation) => computeShadow(lunation).kind !== 'none')).toEqual(
    referenceEclipses.map(({ lunation }) => lunation),
  );
});

test('central eclipses are of the kind that Astronomy Engine gives at greatest eclipse', () => {
  const kinds = centralEclipses.map(({ lunation }) =>
    computeShadow(lunation).kind.replace('hybrid', 'total'),
  );
  expect(kinds).toEqual(centralEclipses.map(({ kind }) => kind));
});

test('the middle of each track is within 1° of the greatest eclipse of Astronomy Engine', () => {
  const errorsDeg = centralEclipses.map(({ lunation, latitude, longitude }) => {
    const { track } = computeShadow(lunation);
    const { lat, lon } = track[(track.length - 1) / 2];
    return computeSeparationDeg(
      convertEquatorialToVector(lon, lat),
      convertEquatorialToVector(longitude, latitude),
    );
  });
  expect(Math.max(...errorsDeg)).toBeLessThan(1);
});

test('an axis that misses the Earth has no track', () => {
  expect(computeShadow(LUNATIONS[1]).track).toEqual([]);
});
