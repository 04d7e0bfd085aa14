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

const ROW_THUMBNAILS = {
  seasons: require('../../assets/thumbnails/lessons/rows/seasons.jpg'),
  'orbit-cycles': require('../../assets/thumbnails/lessons/rows/orbit-cycles.jpg'),
  'ice-ages': require('../../assets/thumbnails/lessons/rows/ice-ages.jpg'),
  'pole-drift': require('../../assets/thumbnails/lessons/rows/pole-drift.jpg'),
  'zodiac-ages': require('../../assets/thumbnails/lessons/rows/zodiac-ages.jpg'),
  'lost-stars': require('../../assets/thumbnails/lessons/rows/lost-stars.jpg'),
  'maya-calendar': require('../../assets/thumbnails/lessons/rows/maya-calendar.jpg'),
  'egyptian-calendar': require('../../assets/thumbnails/lessons/rows/egyptian-calendar.jpg'),
  'chinese-calendar': require('../../assets/thumbnails/lessons/rows/chinese-calendar.jpg'),
  'inca-calendar': require('../../assets/thumbnails/lessons/rows/inca-calendar.jpg'),
  'celtic-calendar': require('../../assets/thumbnails/lessons/rows/celtic-calendar.jpg'),
  'lunar-standstill': require('../../assets/thumbnails/lessons/rows/lunar-standstill.jpg'),
  'metonic-cycle': require('../../assets/thumbnails/lessons/rows/metonic-cycle.jpg'),
  saros: require('../../assets/thumbnails/lessons/rows/saros.jpg'),
  pleiades: require('../../assets/thumbnails/lessons/rows/pleiades.jpg'),
  orion: require('../../assets/thumbnails/lessons/rows/orion.jpg'),
  'milky-way': require('../../assets/thumbnails/lessons/rows/milky-way.jpg'),
};

/** Twice as wide as it is high. */
export const getLessonThumbnail = (lessonId) => THUMBNAILS[lessonId];

/** A closer 4:3 crop, which reads at the size of a list row. */
export const getLessonRowThumbnail = (lessonId) => ROW_THUMBNAILS[lessonId];
