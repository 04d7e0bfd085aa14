import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { NORMAL_THEME } from './theme';

export const ThemeContext = createContext(NORMAL_THEME);

const styleSheetsByTheme = new WeakMap();

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * `createStyles(theme)` must be a module-level function that returns named styles. It runs once for
 * each theme, and all instances of a component share the result.
 */
export function useStyles(createStyles) {
  const theme = useTheme();
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new WeakMap());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return styleSheets.get(createStyles);
}
