import { getNight } from '../../src/content/nights';
import { getStory } from '../../src/content/stories';
import { defineThumbnail } from './defineThumbnail';
import nightPictures from './nights.json';
import storyPictures from './stories.json';

for (const { id, stepIndex, ...overrides } of storyPictures) {
  const { placeId, steps } = getStory(id);
  const { viewpointId, moment, highlight } = steps[stepIndex];
  defineThumbnail(`stories/${id}`, { placeId, viewpointId, moment, highlight, ...overrides });
}

for (const { id, viewIndex, camera } of nightPictures) {
  const { place, views } = getNight(id);
  const view = views[viewIndex];
  defineThumbnail(`nights/${id}`, {
    place,
    moment: view.moment,
    camera: { targetId: view.camera.targetId, ...camera },
    layers: { constellationLines: true },
  });
}
