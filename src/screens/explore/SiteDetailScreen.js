import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { HeroHeader } from '../../components/HeroHeader';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Paragraphs } from '../../components/Paragraphs';
import { Scrim } from '../../components/Scrim';
import { Section } from '../../components/Section';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { useScrollY } from '../../components/useScrollY';
import { resolveSitePreset } from '../../content/sitePresets';
import { getSite, getSitePlace } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore } from '../../store/StoreContext';
import { formatFullDate, formatYear } from '../../utils/formatTime';
import { AlignmentRow } from './AlignmentRow';
import { SitePlan } from './SitePlan';

const HERO_HEIGHT = 250;
// The top is shaded for the white status bar.
const HERO_SCRIM_STOPS = { opacities: [0.45, 0, 0, 1], locations: [0, 0.3, 0.6, 0.98] };

/** Route params: `siteId`. */
export function SiteDetailScreen({ route }) {
  const { t } = useTranslation('explore');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { navigateToSkyView } = useAppNavigation();
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);
  const { scrollY, handleScroll } = useScrollY();
  const site = getSite(route.params.siteId);
  const suggestedPresets = useMemo(
    () => site.suggestedDates.map((date) => resolveSitePreset(site, date, getNowJdUt())),
    [site, getNowJdUt],
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Animated.ScrollView showsVerticalScrollIndicator={false} onScroll={handleScroll}>
        <View style={{ height: HERO_HEIGHT + insets.top }}>
          <ThemedImage source={getSiteThumbnail(site.id)} style={StyleSheet.absoluteFill} />
          <Scrim {...HERO_SCRIM_STOPS} style={styles.heroScrim} />
        </View>
        <View style={styles.content}>
          <View>
            <AppText role="heading" variant="display">
              {site.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('builtCaption', { region: site.region, year: formatYear(site.builtYear) })}
            </AppText>
          </View>
          <Paragraphs text={site.description} />

          <Section title={t('alignments')}>
            <Card style={styles.planCard}>
              <SitePlan site={site} />
              {site.alignments.map((alignment, index) => (
                <AlignmentRow
                  key={alignment.id}
                  alignment={alignment}
                  number={index + 1}
                  onPress={() => navigateToSkyView(resolveSitePreset(site, alignment))}
                />
              ))}
            </Card>
            <Footnote>{t('statusLegend')}</Footnote>
          </Section>

          <Section title={t('suggestedDates')}>
            <ListCard>
              {site.suggestedDates.map(({ title }, index) => (
                <ListRow
                  key={title}
                  title={title}
                  subtitle={formatFullDate(suggestedPresets[index].jd, getSitePlace(site.id))}
                  leading={<Icon name="time-outline" color="amber" />}
                  onPress={() => navigateToSkyView(suggestedPresets[index])}
                />
              ))}
            </ListCard>
          </Section>

          <Section title={t('approximations')}>
            <Footnote>{site.approximations}</Footnote>
          </Section>
          <Section title={t('common:sources')}>
            {site.sources.map((source) => (
              <Footnote key={source}>{source}</Footnote>
            ))}
          </Section>
          <Footnote>{t('notAffiliated')}</Footnote>
        </View>
      </Animated.ScrollView>

      <View style={styles.footer}>
        <Button
          icon="telescope"
          label={t('viewSky')}
          onPress={() => navigateToSkyView(suggestedPresets[0])}
        />
      </View>
      <HeroHeader title={site.title} scrollY={scrollY} />
    </View>
  );
}

function Footnote({ children }) {
  const styles = useStyles(createStyles);
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  heroScrim: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -1 },
  content: { gap: 14, marginTop: -28, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  planCard: { padding: 0 },
  footnote: { marginHorizontal: 4 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
