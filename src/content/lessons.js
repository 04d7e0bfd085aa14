import topics from './lessonTopics.json';

const LESSON_RECORDS = [
  require('./lessons/seasons.json'),
  require('./lessons/orbit-cycles.json'),
  require('./lessons/ice-ages.json'),
  require('./lessons/pole-drift.json'),
  require('./lessons/zodiac-ages.json'),
  require('./lessons/lost-stars.json'),
  require('./lessons/maya-calendar.json'),
  require('./lessons/egyptian-calendar.json'),
  require('./lessons/chinese-calendar.json'),
  require('./lessons/inca-calendar.json'),
  require('./lessons/celtic-calendar.json'),
  require('./lessons/lunar-standstill.json'),
  require('./lessons/metonic-cycle.json'),
  require('./lessons/saros.json'),
  require('./lessons/pleiades.json'),
  require('./lessons/orion.json'),
  require('./lessons/milky-way.json'),
];

// A record lists one Markdown block per string, because JSON has no multi-line strings.
const lessons = topics.flatMap((topic) =>
  LESSON_RECORDS.filter((record) => record.topicId === topic.id)
    .sort((first, second) => first.order - second.order)
    .map((record) => ({ ...record, bodyMd: record.bodyMd.join('\n\n') })),
);

export const getTopics = () => topics;

export const getTopic = (topicId) => topics.find((topic) => topic.id === topicId);

/** Every lesson, in course order. */
export const getLessons = () => lessons;

export const getLesson = (lessonId) => lessons.find((lesson) => lesson.id === lessonId);

export const getTopicLessons = (topicId) => lessons.filter((lesson) => lesson.topicId === topicId);

/**
 * Splits `bodyMd` at its level-2 headings into [{ heading, markdown, predictions }], where
 * `predictions` precede the section. The introduction's `heading` is ''.
 */
export function listLessonSections({ bodyMd, predictions }) {
  return bodyMd.split(/\n+(?=## )/).map((markdown) => {
    const heading = markdown.match(/^## (.+)/)?.[1] ?? '';
    return {
      heading,
      markdown,
      predictions: predictions.filter((prediction) => prediction.beforeSection === heading),
    };
  });
}
