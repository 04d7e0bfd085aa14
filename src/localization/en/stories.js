export const stories = {
  progress: 'Step {{number}} of {{total}}',
  next: 'Next',
  freeView: 'Free view',
  exitToFreeView: 'Exit to free view',
  exploreSky: 'Explore this sky',
  about: 'About this story',
  dateAndTime: '{{date}} · {{clockTime}}',
  statuses: {
    established: 'An established alignment',
    plausible: 'A plausible alignment',
    disputed: 'A disputed alignment',
  },
  night: {
    subtitle: '{{place}} · {{year}}',
    about: 'About this night: {{title}}',
    views: 'Moments of this night',
  },
};
