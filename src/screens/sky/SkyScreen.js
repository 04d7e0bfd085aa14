import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../components/ThemeContext';
import { useLayoutHeight } from '../../components/useLayoutHeight';
import { getNight } from '../../content/nights';
import { SkyCanvas } from '../../scene/SkyCanvas';
import { useSkyController } from '../../scene/useSkyController';
import { selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { InfoCard } from './InfoCard';
import { NightPanel } from './night/NightPanel';
import { PointPanel } from './point/PointPanel';
import { Reticle } from './point/Reticle';
import { usePointMode } from './point/usePointMode';
import { PresetCaption } from './PresetCaption';
import { SiteControls } from './site/SiteControls';
import { SkyToolbar } from './SkyToolbar';
import { TimeBar } from './time/TimeBar';

const EDGE_MARGIN = 12;
// Below this height, a card above the full time bar leaves under a third of the screen to the sky.
const COMPACT_SCREEN_HEIGHT = 700;

/** The Sky tab, and the stack route 'SkyView', which has a Back button and no tab bar. */
export function SkyScreen({ route }) {
  const styles = useStyles(createStyles);
  const controller = useSkyController();
  const pointMode = usePointMode(controller);
  const insets = useSafeAreaInsets();
  const hasSelection = useAppStore((state) => state.selectedObjectId !== null);
  const viewedPlaceId = useAppStore((state) => selectViewedPlace(state).id);
  const [screenHeight, handleScreenLayout] = useLayoutHeight();
  const [topPanelHeight, handleTopPanelLayout] = useLayoutHeight();
  const [bottomPanelHeight, handleBottomPanelLayout] = useLayoutHeight();
  const [timeSheetTop, setTimeSheetTop] = useState(null);

  const { caption, nightId } = route.params ?? {};
  const isStackRoute = route.name === 'SkyView';
  const isNight = nightId !== undefined;
  const hasCaption = (isNight || caption !== undefined) && !hasSelection;
  const isAtNightSite =
    isNight && getNight(nightId).views.some(({ placeId }) => placeId === viewedPlaceId);
  const isCompact = screenHeight < COMPACT_SCREEN_HEIGHT;
  const hasTimeSheet = timeSheetTop !== null;
  // On iOS, `display: 'none'` on the time bar would also dismiss the Modal of its sheet.
  const hasPointPanel = pointMode.panelName !== null && !hasTimeSheet;
  const paddingBottom = EDGE_MARGIN + (isStackRoute ? insets.bottom : 0);
  const labelInsets = hasTimeSheet
    ? { top: insets.top, bottom: screenHeight - timeSheetTop }
    : { top: topPanelHeight, bottom: bottomPanelHeight };

  return (
    <View style={styles.screen} onLayout={handleScreenLayout}>
      <SkyCanvas
        controller={controller}
        labelInsets={labelInsets}
        isViewFitted={!pointMode.isActive && (hasTimeSheet || hasCaption)}
      />
      {pointMode.isActive && <Reticle controller={controller} />}
      <View
        style={[
          styles.topPanel,
          { paddingTop: insets.top + EDGE_MARGIN },
          hasTimeSheet && styles.invisible,
        ]}
        onLayout={handleTopPanelLayout}
      >
        <SkyToolbar controller={controller} pointMode={pointMode} hasBackButton={isStackRoute} />
        {caption && !pointMode.isActive && <PresetCaption {...route.params} />}
      </View>
      <View style={[styles.bottomPanel, { paddingBottom }]} onLayout={handleBottomPanelLayout}>
        <SiteControls hasViewpointButton={!(isCompact && isAtNightSite)} />
        {isNight && <NightPanel nightId={nightId} isHidden={pointMode.isActive} />}
        {hasSelection && !pointMode.isActive && <InfoCard controller={controller} />}
        {hasPointPanel && <PointPanel pointMode={pointMode} />}
        {/* The time bar runs the clock, so it stays mounted. */}
        <View style={hasPointPanel ? styles.hidden : styles.timeBar}>
          <TimeBar
            isCompact={isCompact && (hasSelection || isNight)}
            onSheetTopChange={setTimeSheetTop}
          />
        </View>
      </View>
    </View>
  );
}

const OVERLAY = {
  position: 'absolute',
  left: EDGE_MARGIN,
  right: EDGE_MARGIN,
  gap: 8,
  pointerEvents: 'box-none',
};

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topPanel: { ...OVERLAY, top: 0 },
  timeBar: { gap: 8, pointerEvents: 'box-none' },
  invisible: { opacity: 0 },
  hidden: { display: 'none' },
  bottomPanel: { ...OVERLAY, bottom: 0 },
});
