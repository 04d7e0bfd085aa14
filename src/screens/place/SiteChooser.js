import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProChip } from '../../components/ProChip';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { getSitePlace, getSites } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { useProAction } from '../../navigation/useProAction';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';

export function SiteChooser({ onSelect }) {
  const styles = useStyles(createStyles);
  const entitlement = useAppStore((state) => state.entitlement);
  const runAfterPurchase = useProAction();

  return (
    <ListCard>
      {getSites().map((site) => {
        const isLocked = isItemLocked(site, entitlement);
        const selectSite = () => onSelect(getSitePlace(site.id));
        return (
          <ListRow
            key={site.id}
            title={site.name}
            subtitle={site.region}
            leading={<ThemedImage source={getSiteThumbnail(site.id)} style={styles.thumbnail} />}
            trailing={isLocked && <ProChip />}
            hasChevron={!isLocked}
            onPress={
              isLocked ? () => runAfterPurchase(selectSite, { siteId: site.id }) : selectSite
            }
          />
        );
      })}
    </ListCard>
  );
}

const createStyles = ({ radii }) => ({
  thumbnail: { width: 60, height: 44, borderRadius: radii.chip },
});
