import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { roundTime } from '../../astronomy/night/intervals';
import { findTonightIndex } from '../../astronomy/night/night';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { useScrollY } from '../../components/useScrollY';
import { useAppStore } from '../../store/StoreContext';
import { ConstellationSection } from './ConstellationSection';
import { DeferredContent } from './DeferredContent';
import { EphemerisCheckRow } from './EphemerisCheckRow';
import { NightCard } from './graph/NightCard';
import { computeNightSummary } from './model/nightSummary';
import { MoonPhaseSection } from './MoonPhaseSection';
import { MoonSummary } from './MoonSummary';
import { NightHeadline } from './NightHeadline';
import { PlanetSections } from './PlanetSections';
import { ShowerSection } from './ShowerSection';
import { SkyBackdrop } from './SkyBackdrop';
import { StatusBarCover } from './StatusBarCover';
import { TonightHeader } from './TonightHeader';
import { UpcomingSection } from './UpcomingSection';
import { useCurrentMinute } from './useCurrentMinute';

export function TonightScreen() {
  return <TonightPage nowJdUt={useCurrentMinute()} />;
}

// Memoized because useCurrentMinute also renders its caller on each change of focus.
const TonightPage = memo(function TonightPage({ nowJdUt }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const { scrollY, handleScroll } = useScrollY();

  const place = useAppStore((state) => state.settings.place);
  const nightIndex = useMemo(() => findTonightIndex(nowJdUt, place), [nowJdUt, place]);
  const summary = useMemo(() => computeNightSummary(nightIndex, place), [nightIndex, place]);
  const { night } = summary;

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        ref={scrollRef}
        testID="tonight"
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <SkyBackdrop night={night} />
        <TonightHeader night={night} />
        <StaggeredEntrance index={0}>
          <MoonSummary summary={summary} nowJdUt={nowJdUt} />
        </StaggeredEntrance>
        <StaggeredEntrance index={1}>
          <NightHeadline summary={summary} nowJdUt={nowJdUt} />
        </StaggeredEntrance>
        <StaggeredEntrance index={2}>
          <NightCard key={night.startJdUt} summary={summary} nowJdUt={nowJdUt} />
        </StaggeredEntrance>
        <StaggeredEntrance index={3}>
          <PlanetSections summary={summary} />
        </StaggeredEntrance>
        <DeferredContent>
          <StaggeredEntrance index={4}>
            <ShowerSection summary={summary} />
            <ConstellationSection night={night} earliestJdUt={roundTime(nowJdUt, 60)} />
            <MoonPhaseSection nowJdUt={nowJdUt} place={place} />
            <UpcomingSection night={night} nowJdUt={nowJdUt} />
            <View style={styles.footer}>
              <EphemerisCheckRow />
            </View>
          </StaggeredEntrance>
        </DeferredContent>
      </Animated.ScrollView>
      <StatusBarCover scrollY={scrollY} />
    </View>
  );
});

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  footer: { marginTop: 16 },
});
