import { J2000_JD } from '../../src/astronomy';
import { getConstellation } from '../../src/content/constellations';
import { computeFigureCenter } from '../../src/content/skyObjects';
import { getStar } from '../../src/content/stars';
import {
  createCenteredView,
  createViewProjection,
} from '../../src/screens/constellations/editorView';
import { ORION_HIPS } from '../../test/userRecords';
import { getButton } from './app';

export const SAVED_VIEWS_OPTIONS = {
  route: 'Tabs',
  params: { screen: 'Explore', params: { section: 'saved' } },
};

export const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });

/** Centres the editor on Orion. Resolves to a function from a key of ORION_HIPS to a page point. */
export async function centerEditorOnOrion(page) {
  await getButton(page, 'Go to a star or constellation').click();
  await getButton(page, 'Orion').click();
  const box = await page.getByTestId('drawing-chart').boundingBox();
  const view = createCenteredView(computeFigureCenter(getConstellation('Ori').lines, J2000_JD), 0);
  return (starName) => {
    const { x, y } = createViewProjection(view, box).projectStar(getStar(ORION_HIPS[starName]));
    return { x: box.x + x, y: box.y + y };
  };
}

/** Taps each star 10 points off its centre, as a finger would. */
export async function drawInOrion(page, starNames = Object.keys(ORION_HIPS)) {
  const locateStar = await centerEditorOnOrion(page);
  for (const { x, y } of starNames.map(locateStar)) await page.mouse.click(x + 8, y - 6);
  return locateStar;
}
