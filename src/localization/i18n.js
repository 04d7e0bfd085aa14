import { createInstance } from 'i18next';

import * as englishNamespaces from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...englishNamespaces } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt users' names.
  interpolation: { escapeValue: false },
});
