import { getSkyObject, listSkyObjects } from '../skyObjects';
import { searchSkyObjects } from './searchSkyObjects';

const searchNames = (query) => searchSkyObjects(query).map((id) => getSkyObject(id).name);

describe.each([
  [
    'a nickname',
    {
      'Big Dipper': 'Big Dipper',
      Plough: 'Big Dipper',
      'North Star': 'Polaris',
      'north pole': 'North celestial pole',
      'Seven Sisters': 'Pleiades',
      'Southern Cross': 'Crux',
      'great bear': 'Ursa Major',
      scorpio: 'Scorpius',
      'milky way': 'Sagittarius',
      'the saucepan': 'Saucepan',
      coalsack: 'Crux',
      emu: 'Crux',
      'eta carinae': 'Carina Nebula',
      beetlejuice: 'Betelgeuse',
    },
  ],
  [
    'case, accents, spacing and punctuation',
    {
      '  SÍRIUS ': 'Sirius',
      bootes: 'Boötes',
      "orion's belt": 'Orion’s Belt',
      'orion belt': 'Orion’s Belt',
      'the plough': 'Big Dipper',
      bigdipper: 'Big Dipper',
      '“north-star”': 'Polaris',
      Ｖｅｇａ: 'Vega',
      'planet mars': 'Mars',
    },
  ],
  [
    'a prefix',
    {
      m: 'Moon',
      jup: 'Jupiter',
      cr: 'Crux',
      ori: 'Orion',
      dipper: 'Big Dipper',
      androm: 'Andromeda',
    },
  ],
  [
    'a designation',
    {
      m45: 'Pleiades',
      'Messier 31': 'Andromeda Galaxy',
      'M 1': 'Crab Nebula',
      'alpha orionis': 'Betelgeuse',
      'α CMa': 'Sirius',
      'tau ceti': 'τ Ceti',
      'HIP 68756': 'Thuban',
      'NGC 4755': 'Jewel Box',
      UMa: 'Ursa Major',
    },
  ],
  [
    'a misspelling',
    {
      betelguese: 'Betelgeuse',
      pleides: 'Pleiades',
      casiopea: 'Cassiopeia',
      jupitor: 'Jupiter',
      sagitarius: 'Sagittarius',
    },
  ],
])('%s', (_, expectedNames) => {
  test.each(Object.entries(expectedNames))('"%s" finds %s first', (query, name) => {
    expect(searchNames(query)[0]).toBe(name);
  });
});

test('every object is the first result for its own name', () => {
  const misplacedNames = listSkyObjects()
    .map(({ name }) => name)
    .filter((name) => searchNames(name)[0] !== name);
  expect(misplacedNames).toEqual([]);
});

test('a kind lists its members', () => {
  expect(searchNames('planets')).toEqual([
    'Mercury',
    'Venus',
    'Mars',
    'Jupiter',
    'Saturn',
    'Uranus',
    'Neptune',
  ]);
});

test('"zodiac" lists the twelve constellations of the signs', () => {
  expect(searchNames('zodiac').sort().join(' ')).toBe(
    'Aquarius Aries Cancer Capricornus Gemini Leo Libra Pisces Sagittarius Scorpius Taurus Virgo',
  );
});

test.each(['', '   ', '.*', 'zzzz', '🔭', 'hip', 'hip 0', '__proto__'])(
  '"%s" finds nothing',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);
