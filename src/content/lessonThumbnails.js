// `npm run thumbnails -- lessons` renders these from the lessons' widgets.
const THUMBNAILS = {
  seasons: require('../../assets/thumbnails/lessons/seasons.jpg'),
  'orbit-cycles': require('../../assets/thumbnails/lessons/orbit-cycles.jpg'),
  'ice-ages': require('../../assets/thumbnails/lessons/ice-ages.jpg'),
  'pole-drift': require('../../assets/thumbnails/lessons/pole-drift.jpg'),
  'zodiac-ages': require('../../assets/thumbnails/lessons/zodiac-ages.jpg'),
  'lost-stars': require('../../assets/thumbnails/lessons/lost-stars.jpg'),
  'maya-calendar': require('../../assets/thumbnails/lessons/maya-calendar.jpg'),
  'egyptian-calendar': require('../../assets/thumbnails/lessons/egyptian-calendar.jpg'),
  'chinese-calendar': require('../../assets/thumbnails/lessons/chinese-calendar.jpg'),
  'inca-calendar': require('../../assets/thumbnails/lessons/inca-calendar.jpg'),
  'celtic-calendar': require('../../assets/thumbnails/lessons/celtic-calendar.jpg'),
  'lunar-standstill': require('../../assets/thumbnails/lessons/lunar-standstill.jpg'),
  'metonic-cycle': require('../../assets/thumbnails/lessons/metonic-cycle.jpg'),
  saros: require('../../assets/thumbnails/lessons/saros.jpg'),
  pleiades: require('../../assets/thumbnails/lessons/pleiades.jpg'),
  orion: require('../../assets/thumbnails/lessons/orion.jpg'),
  'milky-way': require('../../assets/thumbnails/lessons/milky-way.jpg'),
};

export const getLessonThumbnail = (lessonId) => THUMBNAILS[lessonId];
