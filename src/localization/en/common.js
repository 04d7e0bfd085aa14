export const common = {
  appName: 'Thuban',
  appSubtitle: 'Star Map Time Machine',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  pro: 'Pro',
  tabs: {
    Tonight: 'Tonight',
    Sky: 'Sky',
    Explore: 'Explore',
    Learn: 'Learn',
    Settings: 'Settings',
  },
  compassPoints: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' '),
  error: {
    title: 'Something went wrong',
    message: 'Thuban could not show this screen. Everything you saved is safe.',
    action: 'Back to Tonight',
  },
  storage: {
    writeFailed: 'That change could not be saved. Free some space on this phone and try again.',
    readFailed:
      'Some saved data could not be opened, and has been kept as it is. Updating Thuban may bring it back.',
  },
};
