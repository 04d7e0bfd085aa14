import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { HeroHeader } from '../../components/HeroHeader';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { useScrollY } from '../../components/useScrollY';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsPro } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { ProBenefits } from './ProBenefits';
import { PurchaseActions } from './PurchaseActions';
import { StarTrailHero } from './StarTrailHero';

const HERO_HEIGHT_FRACTION = 0.33;

/** `route.params.target`, which navigateToPro describes, opens as soon as Pro is unlocked. */
export function ProScreen({ navigation, route }) {
  const { t } = useTranslation('pro');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { scrollY, handleScroll } = useScrollY();
  const { navigateToSkyView } = useAppNavigation();
  const dismissPurchaseResult = useAppStore((state) => state.dismissPurchaseResult);
  const isPro = useAppStore(selectIsPro);
  const target = route.params?.target;

  const openTarget = useEffectEvent(() => {
    if (target?.preset) navigateToSkyView(target.preset, { shouldReplace: true });
    else if (target?.name) navigation.replace(target.name, target.params);
    else if (target) navigation.goBack();
  });

  useEffect(() => {
    if (isPro) openTarget();
  }, [isPro]);

  useEffect(() => dismissPurchaseResult, [dismissPurchaseResult]);

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        onScroll={handleScroll}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <StarTrailHero height={Math.round(windowHeight * HERO_HEIGHT_FRACTION)} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="display">
                {t('title')}
              </AppText>
              {isPro && <Chip tone="accent" icon="checkmark" label={t('owned')} />}
            </View>
            <AppText color="textSecondary" isCentered>
              {t(isPro ? 'ownedTagline' : 'tagline')}
            </AppText>
          </View>
          <ProBenefits featuredSiteId={target?.params?.siteId} />
        </View>
      </Animated.ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + (isPro ? 12 : 4) }]}>
        {isPro ? (
          <Button label={t('continue')} onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseActions />
        )}
      </View>
      <HeroHeader title={t('title')} scrollY={scrollY} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
  heading: { alignItems: 'center', gap: 2, marginTop: -14, marginBottom: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  footer: {
    paddingTop: 12,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
