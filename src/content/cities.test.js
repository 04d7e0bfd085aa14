import { findNearestCity, searchCities } from './cities';
import cityAliases from './cityAliases.json';

test.each([
  ['london', 'London', 'United Kingdom'],
  ['  TROMSO ', 'Tromsø', 'Norway'],
  ['São Paulo', 'Sao Paulo', 'Brazil'],
  ['zurich', 'Zürich', 'Switzerland'],
  ['Portland, Maine', 'Portland', 'Maine'],
  ['Saint Petersburg', 'St. Petersburg', 'Russia'],
  ['washington dc', 'Washington, D.C.', 'United States'],
  ['Birmingham USA', 'Birmingham', 'Alabama'],
  ['London, England', 'London', 'United Kingdom'],
  ['New York, NY', 'New York', 'United States'],
  ['Portland, ME', 'Portland', 'Maine'],
  ['Sydney NS Canada', 'Sydney', 'Nova Scotia'],
  ['newcastle nsw', 'Newcastle', 'New South Wales'],
  ['LA', 'Los Angeles', 'California'],
  ['München', 'Munich', 'Germany'],
  ['roma', 'Rome', 'Italy'],
  ['bangalore', 'Bengaluru', 'India'],
  ['Shenyang', 'Shenyang', 'China'],
])('%p finds %s first', (query, name, region) => {
  expect(searchCities(query)[0]).toMatchObject({
    place: { name },
    region: expect.stringContaining(region),
  });
});

test('every city alias finds its city first', () => {
  const unmatchedAliases = Object.entries(cityAliases.cities).flatMap(([name, aliases]) =>
    aliases.filter((alias) => searchCities(alias)[0]?.place.name !== name),
  );
  expect(unmatchedAliases).toEqual([]);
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
