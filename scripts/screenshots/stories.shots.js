import { expect, getButton } from '../../e2e/support/app';
import { getSky } from '../../e2e/support/sky';
import { getNights } from '../../src/content/nights';
import { getStories } from '../../src/content/stories';
import { defineScreenshot } from './defineScreenshot';

const createSectionOptions = (section) => ({
  route: 'Tabs',
  params: { screen: 'Explore', params: { section } },
});

async function waitForSky(page) {
  await expect(getSky(page)).toHaveAccessibleName(/°/);
}

defineScreenshot('list-stories', createSectionOptions('stories'));
defineScreenshot('list-nights', createSectionOptions('nights'));
defineScreenshot('story-sources', { route: 'Story', params: { storyId: 'stonehenge' } }, (page) =>
  getButton(page, 'About this story').click(),
);

for (const { id, pro, steps } of getStories()) {
  const options = { pro, route: 'Story', params: { storyId: id } };
  defineScreenshot(`story-${id}`, options, async (page, capture) => {
    await waitForSky(page);
    for (let stepNumber = 1; stepNumber < steps.length; stepNumber += 1) {
      await capture(stepNumber);
      await getButton(page, 'Next').click();
    }
  });
}

for (const { id, pro, title, views } of getNights()) {
  const options = { pro, ...createSectionOptions('nights') };
  defineScreenshot(`night-${id}`, options, async (page, capture) => {
    await page.getByRole('button', { name: title }).click();
    await waitForSky(page);
    for (const [index, { label }] of views.entries()) {
      await page.getByRole('radio', { name: label }).click();
      await capture(index + 1);
    }
    await page.getByRole('button', { name: 'About this night' }).click();
  });
}
