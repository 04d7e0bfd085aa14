import { createContext, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { NORMAL_THEME } from './theme';

export const ThemeContext = createContext(NORMAL_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** `createStyles(theme)` must be a module-level function that returns named styles. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
