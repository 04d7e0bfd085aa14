export const events = {
  title: 'Events',
  context: '{{year}} · {{place}}',
  eventLabel: 'Rising or setting',
  events: { rise: 'Sunrise', set: 'Sunset' },
  seasons: {
    north: {
      marchEquinox: 'Spring equinox',
      juneSolstice: 'Summer solstice',
      septemberEquinox: 'Autumn equinox',
      decemberSolstice: 'Winter solstice',
    },
    south: {
      marchEquinox: 'Autumn equinox',
      juneSolstice: 'Winter solstice',
      septemberEquinox: 'Spring equinox',
      decemberSolstice: 'Summer solstice',
    },
  },
  panorama: {
    labels: {
      rise: 'The eastern horizon, with the sunrise points of the solstices and equinoxes',
      set: 'The western horizon, with the sunset points of the solstices and equinoxes',
    },
    seasons: { summer: 'Summer', equinoxes: 'Equinoxes', winter: 'Winter' },
  },
  outcomes: { alwaysUp: 'The Sun does not set', alwaysDown: 'The Sun does not rise' },
  notices: {
    alwaysUp: 'The Sun does not set here on this day. This is the sky at midnight.',
    alwaysDown: 'The Sun does not rise here on this day. This is the sky at midday.',
    monumentBehind: 'The sunlit monument is behind you.',
    pointMode: 'Point mode is on. Face the horizon at {{bearing}} to see it.',
  },
  calendarDrift:
    'The Julian calendar drifts against the seasons, so our June solstice falls on {{date}}.',
  sun: {
    title: 'The Sun’s extremes',
    subtitle: 'Its limits, at the two solstices',
    unavailable: 'No sunrise here at either solstice',
  },
  moon: {
    title: 'The Moon’s extremes',
    subtitle: 'The limits of its 18.6-year cycle',
    unavailable: 'No moonrise here at any extreme',
  },
  today: {
    title: 'Then and now',
    subtitle: 'Add today’s markers to compare',
    unavailable: 'Go back a few centuries to compare',
    comparison: '{{then}} → {{today}}',
    shift: '{{shift}} away today',
  },
  sunPath: { title: 'The Sun’s path', subtitle: 'Its arc across the sky on this day' },
  moonLimits: {
    majorNorth: 'Northern major',
    minorNorth: 'Northern minor',
    minorSouth: 'Southern minor',
    majorSouth: 'Southern major',
  },
  facingViewpoints: [
    'From the north',
    'From the north-east',
    'From the east',
    'From the south-east',
    'From the south',
    'From the south-west',
    'From the west',
    'From the north-west',
  ],
  bearing: { rise: 'Rises {{direction}} {{azimuth}}', set: 'Sets {{direction}} {{azimuth}}' },
  markers: {
    sun: { rise: '{{season}} sunrise', set: '{{season}} sunset' },
    moon: { rise: '{{limit}} moonrise', set: '{{limit}} moonset' },
    today: 'Today',
    todayWithShift: 'Today, {{shift}} away',
  },
};
