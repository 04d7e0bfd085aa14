import { Platform } from 'react-native';

/**
 * Reads the dev options as strings: from the page's query string in the browser preview, and from
 * EXPO_PUBLIC_DEV_OPTIONS, in the same syntax, on every platform. docs/development.md lists them.
 */
export function readDevOptions() {
  const pageQuery = Platform.OS === 'web' ? window.location.search : '';
  return Object.fromEntries([
    ...new URLSearchParams(process.env.EXPO_PUBLIC_DEV_OPTIONS ?? ''),
    ...new URLSearchParams(pageQuery),
  ]);
}
