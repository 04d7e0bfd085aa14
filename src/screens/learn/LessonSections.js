import { Fragment, useState } from 'react';

import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { listLessonSections } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { HiddenSectionNotice } from './HiddenSectionNotice';
import { LessonMarkdown } from './LessonMarkdown';
import { PredictionCard } from './PredictionCard';

/**
 * Returns the number of leading `sections` whose text is shown. An unanswered prediction hides the
 * text after it, unless it is in the first `skippedCount` sections or a later one is answered.
 */
function countVisibleSections(sections, answers, skippedCount) {
  const isAnswered = ({ id }) => answers?.[id] !== undefined;
  const lastAnsweredIndex = sections
    .map(({ predictions }) => predictions.some(isAnswered))
    .lastIndexOf(true);
  const hiddenIndex = sections.findIndex(
    ({ predictions }, index) =>
      index >= Math.max(skippedCount, lastAnsweredIndex) && !predictions.every(isAnswered),
  );
  return hiddenIndex === -1 ? sections.length : hiddenIndex;
}

/**
 * The text and predictions of `lesson`, then `children`. Everything after the first prediction that
 * awaits an answer is hidden.
 */
export function LessonSections({ lesson, children }) {
  const [skippedCount, setSkippedCount] = useState(0);
  const answers = useAppStore((state) => state.lessonProgress[lesson.id]?.answers);
  const sections = listLessonSections(lesson);
  const visibleCount = countVisibleSections(sections, answers, skippedCount);

  return (
    <>
      {sections.slice(0, visibleCount + 1).map(({ heading, markdown, predictions }, index) => (
        <Fragment key={heading}>
          {predictions.map((prediction) => (
            <PredictionCard key={prediction.id} lesson={lesson} prediction={prediction} />
          ))}
          {index < visibleCount && (
            <StaggeredEntrance>
              <LessonMarkdown markdown={markdown} />
            </StaggeredEntrance>
          )}
        </Fragment>
      ))}
      {visibleCount === sections.length ? (
        children
      ) : (
        <HiddenSectionNotice
          onShowNext={() => setSkippedCount(visibleCount + 1)}
          onShowAll={() => setSkippedCount(sections.length)}
        />
      )}
    </>
  );
}
