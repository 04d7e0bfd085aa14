export const settings = {
  sky: {
    heading: 'Night sky',
    magnitude: 'Faintest stars',
    magnitudeValue: 'Magnitude {{magnitude}}',
    starCount: '{{starCount, number}} stars in all',
    preview: 'The stars around Orion down to magnitude {{magnitude}}',
    brightEnd: 'Town',
    faintEnd: 'Dark countryside',
  },
  location: {
    heading: 'Your place',
    sources: { device: 'From this phone', manual: 'Chosen by you', site: 'Ancient site' },
    updated: 'Your place has been updated.',
  },
  resets: {
    heading: 'Start afresh',
    compass: 'Reset compass correction',
    compassOffset: 'Point mode is turned by {{offset}}',
    noCompassOffset: 'Point mode follows the compass exactly',
    compassDone: 'The compass correction has been cleared.',
    lessons: 'Reset lesson progress',
    lessonCount_one: 'Clears your answers in 1 lesson',
    lessonCount_other: 'Clears your answers in {{count}} lessons',
    noLessons: 'You have no answers to clear',
  },
  pro: {
    offer: 'Every site, story and lesson, back to {{year}}',
    owned: 'Owned · Everything is unlocked',
    restoreHint: 'If you bought Pro on this store account',
    restored: 'Your purchase has been restored.',
  },
  about: {
    heading: 'About',
    privacyTitle: 'Thuban collects no data',
    privacy:
      'No account, no ads, no tracking. Your place, drawings and progress stay on this phone. Thuban goes online only for the Pro purchase and for the reference check on Tonight, which sends a planet’s name and the date, never your place.',
    independenceTitle: 'Independent',
    credits: 'Data credits',
    creditsHint: 'Catalogues, pictures and research',
    version: 'Version {{version}}',
  },
  creditsIntroduction: 'Thuban’s sky rests on the work of these people and institutions.',
};
