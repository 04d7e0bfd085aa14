import { screen } from '@testing-library/react-native';

import { AMESBURY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { getSitePlace } from '../../content/sites';
import { SunExplorerScreen } from './SunExplorerScreen';

test.each([
  { home: getSitePlace('machu-picchu'), expectedCount: 1 },
  { home: AMESBURY, expectedCount: 0 },
])('$home.name has $expectedCount notes on the level horizon', async ({ home, expectedCount }) => {
  await renderScreen(SunExplorerScreen, { home });
  expect(screen.queryAllByText(/level horizon/)).toHaveLength(expectedCount);
});
