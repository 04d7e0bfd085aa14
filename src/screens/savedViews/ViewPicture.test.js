import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { createSavedView } from '../../../test/userRecords';
import { convertToJulianDay } from '../../astronomy';
import { getSite, getSitePlace } from '../../content/sites';
import { ViewPicture } from './ViewPicture';

const [{ azDeg, altDeg }] = getSite('giza').viewpoints;
const UNBUILT_JD = convertToJulianDay({ year: -2900, month: 1, day: 1, hour: 0 });

test.each([
  ['shows the monument that the view faces', {}, 1],
  ['shows no monument before it was built', { jd: UNBUILT_JD }, 0],
  ['shows no monument with the ground layer off', { layers: { ground: false } }, 0],
])('the picture of a view at a site %s', async (description, overrides, expectedCount) => {
  const view = createSavedView({ place: getSitePlace('giza'), azDeg, altDeg, ...overrides });
  await renderScreen(() => <ViewPicture view={view} size={104} />);
  expect(
    screen.queryAllByTestId('monument-silhouette', { includeHiddenElements: true }),
  ).toHaveLength(expectedCount);
});
