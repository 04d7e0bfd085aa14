import { useWindowDimensions } from 'react-native';

import { SCREEN_PADDING } from './theme';

export const CARD_GAP = 10;
const BORDER_WIDTH = 1;

/** Returns the width inside the border of one of `columnCount` cards that span the screen. */
export function useCardWidth(columnCount = 1) {
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - (columnCount - 1) * CARD_GAP;
  return rowWidth / columnCount - 2 * BORDER_WIDTH;
}
