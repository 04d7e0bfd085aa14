import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles, useTheme } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { getSites } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../store/accessPolicy';
import { selectIsPro } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { formatYear } from '../../utils/formatTime';

const CARD_PADDING = 14;
// The time range on each side of the free limit.
const PRO_SPAN_MILLENNIA = 12;
const FREE_SPAN_MILLENNIA = 5;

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

function TimeRangeBar() {
  const { t } = useTranslation('pro');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.timeRange}>
      <View style={{ flex: PRO_SPAN_MILLENNIA }}>
        <LinearGradient
          colors={[colors.amber, colors.amberBorder]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.bar}
        />
        <View style={styles.barLabels}>
          <AppText variant="small" color="amber">
            {formatYear(PRO_START_YEAR)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatYear(FREE_START_YEAR)}
          </AppText>
        </View>
      </View>
      <View style={{ flex: FREE_SPAN_MILLENNIA }}>
        <View style={[styles.bar, { backgroundColor: colors.selected }]} />
        <AppText variant="small" color="textSecondary" style={styles.endLabel}>
          {t('today')}
        </AppText>
      </View>
    </View>
  );
}

function SiteStrip({ sites }) {
  const styles = useStyles(createStyles);
  return (
    <FlatList
      horizontal
      data={sites}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item: site }) => (
        <View style={styles.site}>
          <ThemedImage source={getSiteThumbnail(site.id)} style={styles.thumbnail} />
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {site.name}
          </AppText>
        </View>
      )}
    />
  );
}

/** `featuredSiteId` is the locked site that opened the screen, if any. It is shown first. */
export function ProBenefits({ featuredSiteId }) {
  const { t } = useTranslation('pro', { keyPrefix: 'benefits' });
  const proSites = getSites().filter((site) => site.pro);
  const orderedSites = [
    ...proSites.filter(({ id }) => id === featuredSiteId),
    ...proSites.filter(({ id }) => id !== featuredSiteId),
  ];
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
        detail={t('sites.detail', { count: proSites.length })}
      >
        <SiteStrip sites={orderedSites} />
      </BenefitCard>
      <BenefitCard
        index={2}
        icon="school-outline"
        title={t('stories.title')}
        detail={t('stories.detail')}
      />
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
  timeRange: { flexDirection: 'row', gap: 3, paddingBottom: 12 },
  bar: { height: 6, marginBottom: 6, borderRadius: 3 },
  barLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  endLabel: { textAlign: 'right' },
  strip: { marginHorizontal: -CARD_PADDING },
  stripContent: { gap: 8, paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
  site: { width: 132, gap: 5 },
  thumbnail: { height: 68, borderRadius: radii.chip, backgroundColor: colors.nightSky },
});
