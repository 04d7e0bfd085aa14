import { FlatList, StyleSheet } from 'react-native';

import { StaggeredEntrance } from './StaggeredEntrance';
import { SCREEN_PADDING } from './theme';
import { CARD_GAP } from './useCardWidth';

const INITIAL_ROW_COUNT = 6;

/** Staggers the first screen of a CardList. Rows that scroll into view appear at once. */
export function CardEntrance({ index, children }) {
  if (index >= INITIAL_ROW_COUNT) return children;
  return <StaggeredEntrance index={index}>{children}</StaggeredEntrance>;
}

/** A FlatList of cards with charts. Each chart holds a bitmap, so few are mounted at a time. */
export function CardList(listProps) {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
