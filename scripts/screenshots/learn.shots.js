import { getLessons } from '../../src/content/lessons';
import { defineScreenshot } from './defineScreenshot';

getLessons().forEach(({ id }) => {
  defineScreenshot(`lesson-${id}`, { pro: true, route: 'Lesson', params: { lessonId: id } });
});
