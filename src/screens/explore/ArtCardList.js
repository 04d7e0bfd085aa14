import { ArtCard } from '../../components/ArtCard';
import { CardEntrance, CardList } from '../../components/CardList';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';

// FlatList's default, in screen heights. A picture costs less than the charts of other card lists.
const WINDOW_SIZE = 21;

/** `items` have `id` and `pro`. getCardProps(item) returns the other props of the item's ArtCard. */
export function ArtCardList({ items, getCardProps }) {
  const entitlement = useAppStore((state) => state.entitlement);
  return (
    <CardList
      data={items}
      extraData={entitlement}
      windowSize={WINDOW_SIZE}
      renderItem={({ item, index }) => (
        <CardEntrance index={index}>
          <ArtCard isLocked={isItemLocked(item, entitlement)} {...getCardProps(item)} />
        </CardEntrance>
      )}
    />
  );
}
