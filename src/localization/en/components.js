// The strings of src/components, by component. Single words that screens share are in common.js.
export const components = {
  deleteDialog: { title: 'Delete “{{name}}”?', message: 'This cannot be undone.' },
  deviceLocation: {
    nearCity: 'Near {{city}}',
    openSettings: 'Open phone settings',
    failures: {
      denied: 'No problem. Tell Thuban where you are instead.',
      blocked:
        'Location is turned off for Thuban. Enter a place, or allow it in your phone’s settings.',
      timeout: 'Finding you took too long. Enter a place, or try again.',
      unavailable: 'Your phone could not find its location. Enter a place, or try again.',
    },
  },
  nameField: {
    errors: {
      nameEmpty: 'Give it a name first.',
      nameTooLong: 'Use a name of {{maxNameLength}} characters or fewer.',
      nameTaken: 'You already have a constellation with this name.',
      linesEmpty: 'Join at least two stars first.',
      limitReached: 'Your saved views are full. Delete one to make room.',
      writeFailed: 'Not saved yet. Your work is still here, so try again.',
    },
  },
  purchaseResult: {
    offline: { title: 'Needs connection', detail: 'Connect to the internet and try again.' },
    cancelled: { title: 'Cancelled', detail: 'You have not been charged.' },
    pending: {
      title: 'Waiting for approval',
      detail: 'Pro unlocks by itself once the payment is approved.',
    },
    refused: {
      title: 'The store could not complete this',
      detail: 'Check your store account and try again.',
    },
    notFound: {
      title: 'Nothing to restore',
      detail: 'Sign in to the store account that bought Pro, then try again.',
    },
    unverified: {
      title: 'Needs connection',
      detail: 'Your purchase is safe, but we could not confirm it yet. You will not pay twice.',
    },
    rejected: {
      title: 'This purchase is not valid',
      detail: 'It may have been refunded. Check your purchase history in the store.',
    },
  },
  redMode: { title: 'Night red mode', hint: 'Keeps your eyes used to the dark' },
  resetProgress: {
    confirm: 'Reset',
    done: 'Your answers have been cleared.',
    course: {
      title: 'Reset all lessons?',
      message:
        'This clears your answers in every lesson, so that you or someone else can start afresh.',
    },
    lesson: {
      title: 'Reset this lesson?',
      message: 'This clears your answers in this lesson only.',
    },
  },
  skyObjectRow: {
    alias: '“{{alias}}”',
    magnitude: 'mag {{magnitude}}',
    belowHorizon: 'below horizon',
    absent: 'Not in this sky',
  },
  sourceList: { source: '{{title}} · {{publisher}}' },
  timeHeading: { julian: 'Julian' },
};
