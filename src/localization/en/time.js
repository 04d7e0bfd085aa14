export const time = {
  months: {
    long: 'January February March April May June July August September October November December'.split(
      ' ',
    ),
    short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
  weekdays: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
  yearBc: '{{year}} BC',
  yearAd: 'AD {{year}}',
  dayMonth: '{{day}} {{month}}',
  fullDate: { gregorian: '{{dayMonth}} {{year}}', julian: '{{dayMonth}} {{year}} (Julian)' },
  julian: 'Julian',
  localMeanTime: 'local mean time',
  utcOffset: 'UTC{{offset}}',
  uncertainty: 'time uncertain ±{{hours}} h',
};
