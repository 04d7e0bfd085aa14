import { FlatList, StyleSheet } from 'react-native';

import { SCREEN_PADDING } from './theme';
import { CARD_GAP } from './useCardWidth';

/** A FlatList of cards with charts. Each chart holds a bitmap, so few are mounted at a time. */
export function CardList(listProps) {
  return (
    <FlatList
      initialNumToRender={6}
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
