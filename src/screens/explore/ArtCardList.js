import { FlatList, StyleSheet } from 'react-native';

import { ArtCard } from '../../components/ArtCard';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { SCREEN_PADDING } from '../../components/theme';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';

/** `items` have `id` and `pro`. getCardProps(item) returns the other props of the item's ArtCard. */
export function ArtCardList({ items, getCardProps }) {
  const entitlement = useAppStore((state) => state.entitlement);
  return (
    <FlatList
      data={items}
      extraData={entitlement}
      initialNumToRender={6}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <StaggeredEntrance index={index}>
          <ArtCard isLocked={isItemLocked(item, entitlement)} {...getCardProps(item)} />
        </StaggeredEntrance>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
