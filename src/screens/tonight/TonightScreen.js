import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findTonightIndex } from '../../astronomy/night/night';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { useAppStore } from '../../store/StoreContext';
import { addOpacity } from '../../utils/hexColor';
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

  const place = useAppStore((state) => state.settings.place);
  const nightIndex = useMemo(() => findTonightIndex(nowJdUt, place), [nowJdUt, place]);
  const summary = useMemo(() => computeNightSummary(nightIndex, place), [nightIndex, place]);
  const { night } = summary;

  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        testID="tonight"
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
            <ConstellationSection night={night} />
            <MoonPhaseSection nowJdUt={nowJdUt} place={place} />
            <UpcomingSection night={night} nowJdUt={nowJdUt} />
            <View style={styles.footer}>
              <EphemerisCheckRow />
            </View>
          </StaggeredEntrance>
        </DeferredContent>
      </ScrollView>
      <View style={[styles.statusBarCover, { height: insets.top }]} />
    </View>
  );
});

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  footer: { marginTop: 16 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: addOpacity(colors.nightSky, 0.94),
  },
});
