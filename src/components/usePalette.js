import { useMemo } from 'react';

import { useTheme } from './ThemeContext';

/**
 * Returns the theme's colours together with `hexColorsByName`, converted for red mode.
 * `hexColorsByName` must be a module-level object.
 */
export function usePalette(hexColorsByName) {
  const { colors, convertColor } = useTheme();
  return useMemo(() => {
    const entries = Object.entries(hexColorsByName).map(([name, hex]) => [name, convertColor(hex)]);
    return { ...colors, ...Object.fromEntries(entries) };
  }, [colors, convertColor, hexColorsByName]);
}
