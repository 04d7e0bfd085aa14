export const learn = {
  lesson: {
    progress: '{{answeredCount}} of {{predictionCount}} predictions answered',
    skyLink: 'See it in the sky',
    skyHeading: 'In the sky',
    sources: 'Sources',
  },
  prediction: {
    heading: 'Make a prediction',
    correct: 'You predicted it.',
    incorrect: 'Not quite.',
    correctChoice: '{{choice}}, the right answer',
  },
};
