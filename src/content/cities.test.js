import { findNearestCity, searchCities } from './cities';

test.each([
  ['london', 'London', 'United Kingdom'],
  ['  TROMSO ', 'Tromsø', 'Norway'],
  ['São Paulo', 'Sao Paulo', 'Brazil'],
  ['zurich', 'Zürich', 'Switzerland'],
  ['Portland, Maine', 'Portland', 'Maine'],
  ['Saint Petersburg', 'St. Petersburg', 'Russia'],
  ['washington dc', 'Washington, D.C.', 'United States'],
  ['Birmingham USA', 'Birmingham', 'Alabama'],
])('%p finds %s first', (query, name, region) => {
  expect(searchCities(query)[0]).toMatchObject({
    place: { name },
    region: expect.stringContaining(region),
  });
});

test.each(['', '  ', 'xqzv', '(*'])('%p finds no city', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('the nearest city to Bondi Beach is Sydney', () => {
  expect(findNearestCity({ lat: -33.89, lon: 151.27 }).name).toBe('Sydney');
});

test('the open ocean has no nearest city', () => {
  expect(findNearestCity({ lat: -40, lon: -130 })).toBeNull();
});
