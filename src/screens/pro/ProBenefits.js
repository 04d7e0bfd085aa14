import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { getSites } from '../../content/sites';
import { PRO_START_YEAR } from '../../store/accessPolicy';
import { selectIsPro } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { formatYear } from '../../utils/formatTime';
import { listContentPictures, listSitePictures } from './benefitPictures';
import { TimeRangeBar } from './TimeRangeBar';

const CARD_PADDING = 14;

function BenefitCard({ index, icon, title, detail, children }) {
  const styles = useStyles(createStyles);
  const isPro = useAppStore(selectIsPro);
  const badge = (
    <View style={[styles.badge, isPro && styles.ownedBadge]}>
      <Icon name={isPro ? 'checkmark' : icon} size={18} color={isPro ? 'accentText' : 'amber'} />
    </View>
  );
  return (
    <StaggeredEntrance index={index}>
      <Card style={styles.card}>
        <ListRow title={title} subtitle={detail} leading={badge} />
        {children}
      </Card>
    </StaggeredEntrance>
  );
}

/** `pictures` is [{ key, title, image }]. */
function PictureStrip({ pictures }) {
  const styles = useStyles(createStyles);
  return (
    <FlatList
      horizontal
      data={pictures}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item: { title, image } }) => (
        <View style={styles.picture}>
          <ThemedImage source={image} style={styles.thumbnail} />
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      )}
    />
  );
}

/** `featuredSiteId` is the locked site that opened the screen, if any. It is shown first. */
export function ProBenefits({ featuredSiteId }) {
  const { t } = useTranslation('pro', { keyPrefix: 'benefits' });
  const sitePictures = listSitePictures(featuredSiteId);

  return (
    <>
      <BenefitCard
        index={0}
        icon="hourglass-outline"
        title={t('time.title', { year: formatYear(PRO_START_YEAR) })}
        detail={t('time.detail')}
      >
        <TimeRangeBar />
      </BenefitCard>
      <BenefitCard
        index={1}
        icon="compass-outline"
        title={t('sites.title', { count: getSites().length })}
        detail={t('sites.detail', { count: sitePictures.length })}
      >
        <PictureStrip pictures={sitePictures} />
      </BenefitCard>
      <BenefitCard
        index={2}
        icon="school-outline"
        title={t('stories.title')}
        detail={t('stories.detail')}
      >
        <PictureStrip pictures={listContentPictures()} />
      </BenefitCard>
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: { paddingVertical: 0, paddingHorizontal: CARD_PADDING },
  badge: {
    width: 36,
    height: 36,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.amberTint,
  },
  ownedBadge: { backgroundColor: colors.accentTint },
  strip: { marginHorizontal: -CARD_PADDING },
  stripContent: { gap: 8, paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
  picture: { width: 132, gap: 5 },
  thumbnail: { height: 68, borderRadius: radii.chip, backgroundColor: colors.nightSky },
});
