import fs from 'node:fs';
import path from 'node:path';

import { renderAsync, screen } from '@testing-library/react-native';

const MONUMENT_DIRECTORY = path.join(__dirname, '../assets/monuments');
const LAYOUT_PATHS = fs
  .readdirSync(MONUMENT_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.join(MONUMENT_DIRECTORY, fileName));
const LAZY_MODULE_NAMES = ['three', './content/generated/cities.json', ...LAYOUT_PATHS];

// The tests require the app's modules, because an import would run before these mocks exist.
const rejectEvaluation = jest.fn((moduleName) => {
  throw new Error(`${moduleName} was evaluated`);
});
LAZY_MODULE_NAMES.forEach((name) => jest.doMock(name, () => rejectEvaluation(name)));

beforeEach(() => {
  rejectEvaluation.mockClear();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

test('Tonight renders without evaluating three, the cities or a monument layout', async () => {
  const { App } = require('./App');
  const { services } = await require('../test/createTestStore').createTestStore();

  await renderAsync(<App services={services} />);

  expect(screen.getByTestId('evening-planets')).toHaveTextContent(/Saturn/);
  expect(rejectEvaluation).not.toHaveBeenCalled();
});

test.each([
  ['three', () => require('./scene/createSkyScene')],
  ['cities.json', () => require('./content/cities').searchCities('Paris')],
  ['giza.json', () => require('./content/monumentLayouts').getMonumentLayout('giza')],
])('%s is evaluated by the feature that uses it', (moduleName, loadFeature) => {
  expect(loadFeature).toThrow(`${moduleName} was evaluated`);
});
