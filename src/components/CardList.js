import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { StaggeredEntrance } from './StaggeredEntrance';
import { SCREEN_PADDING } from './theme';
import { CARD_GAP } from './useCardWidth';

const INITIAL_ROW_COUNT = 6;
// In screen heights. Until the first scroll, only one screen of rows is mounted in advance.
const INITIAL_WINDOW_SIZE = 3;
const SCROLLED_WINDOW_SIZE = 5;

/** Staggers the first screen of a CardList. Rows that scroll into view appear at once. */
export function CardEntrance({ index, children }) {
  if (index >= INITIAL_ROW_COUNT) return children;
  return <StaggeredEntrance index={index}>{children}</StaggeredEntrance>;
}

// Not a `gap` style: if the edge of FlatList's window falls between two cells, it mounts every row
// from there to that end of the list. A separator is part of its cell.
const RowSeparator = () => <View style={styles.separator} />;

/** A FlatList of cards with charts. Each chart holds a bitmap, so few are mounted at a time. */
export function CardList(listProps) {
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      ItemSeparatorComponent={RowSeparator}
      windowSize={windowSize}
      onScroll={() => setWindowSize(SCROLLED_WINDOW_SIZE)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: CARD_GAP },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
