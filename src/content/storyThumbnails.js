// `npm run thumbnails -- stories.thumbnails` renders these from the scene.
const STORY_THUMBNAILS = {
  'abu-simbel': require('../../assets/thumbnails/stories/abu-simbel.jpg'),
  callanish: require('../../assets/thumbnails/stories/callanish.jpg'),
  chankillo: require('../../assets/thumbnails/stories/chankillo.jpg'),
  'chichen-itza': require('../../assets/thumbnails/stories/chichen-itza.jpg'),
  giza: require('../../assets/thumbnails/stories/giza.jpg'),
  karnak: require('../../assets/thumbnails/stories/karnak.jpg'),
  newgrange: require('../../assets/thumbnails/stories/newgrange.jpg'),
  stonehenge: require('../../assets/thumbnails/stories/stonehenge.jpg'),
};

export function getStoryThumbnail(storyId) {
  return STORY_THUMBNAILS[storyId];
}
