export const pro = {
  title: 'Thuban Pro',
  tagline: '17,000 years of sky, yours to keep.',
  ownedTagline: 'Everything is unlocked. Thank you.',
  owned: 'Owned',
  heroCaption: 'Pole star of {{year}}',
  heroLabel: 'Star trails circling the pole beside {{star}} in {{year}}',
  benefits: {
    time: { title: 'Travel back to {{year}}', detail: 'See the skies of the last ice age' },
    sites: {
      title: 'All {{count}} ancient sites',
      detail: '{{count}} more monuments, rebuilt in 3D',
    },
    stories: {
      title: 'Every story and lesson',
      detail: 'With all the famous nights of history',
    },
  },
  free: 'Free',
  today: 'Today',
  buy: 'Buy for {{price}}',
  buyWithoutPrice: 'Buy Pro',
  loadingPrice: 'Getting the price…',
  buying: 'Waiting for the store…',
  finish: 'Finish unlocking',
  restore: 'Restore purchase',
  restoring: 'Looking for your purchase…',
  continue: 'Continue',
  terms: 'Pay once. No subscription, no ads, no account.',
  priceUnavailable: 'Price unavailable. The store shows it before you pay.',
  results: {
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
  ephemeris: {
    action: 'Check against our reference',
    hint: 'Compares rise and set times with NASA JPL data. Your location is not sent.',
    checking: 'Checking…',
    agrees: 'Rise and set times agree within {{seconds}} s',
    differs: 'Rise and set times differ by up to {{minutes}} min',
    checkedAt: 'Checked {{time}}',
    timeFormat: 'd MMM yyyy, HH:mm',
  },
};
