export const learn = {
  title: 'Learn',
  progress: '{{completedCount}} of {{lessonCount}} lessons',
  start: 'Start here',
  continue: 'Continue',
  status: {
    locked: 'locked, needs Pro',
    unstarted: 'not started',
    started: '{{answeredCount}} of {{predictionCount}} predictions answered',
    complete: 'complete',
  },
  lesson: {
    skyLink: 'See it in the sky',
    skyHeading: 'What to look for in the sky',
    lockedMessage: 'This lesson is part of Thuban Pro.',
    unlock: 'See what Pro unlocks',
  },
  prediction: {
    heading: 'Make a prediction',
    correct: 'You predicted it.',
    incorrect: 'Not quite.',
    correctChoice: '{{choice}}, the right answer',
  },
  hiddenSection: {
    message: 'Answer to see what comes next.',
    showNext: 'Read on',
    showAll: 'Show whole lesson',
  },
  completion: {
    lesson: {
      title: 'Lesson complete',
      message: '{{correctCount}} of your {{predictionCount}} predictions came true.',
    },
    free: { title: 'Free lessons complete', message: 'Pro opens the rest of every topic.' },
    course: { title: 'Course complete', message: 'Every exhibit is still here to play with.' },
    next: 'Next: {{title}}',
    retry: 'Try the predictions again',
    unlock: 'Unlock every lesson',
  },
  reset: { action: 'Reset progress' },
};
