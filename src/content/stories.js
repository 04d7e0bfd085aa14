// In display order: the free stories come first.
const STORIES = [
  require('./stories/stonehenge.json'),
  require('./stories/giza.json'),
  require('./stories/newgrange.json'),
  require('./stories/karnak.json'),
  require('./stories/abu-simbel.json'),
  require('./stories/chichen-itza.json'),
  require('./stories/callanish.json'),
  require('./stories/chankillo.json'),
];

export function getStories() {
  return STORIES;
}

export function getStory(storyId) {
  return STORIES.find(({ id }) => id === storyId);
}
