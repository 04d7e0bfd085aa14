import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../components/BackButton';
import { SearchButton } from '../../components/SearchButton';
import { useStyles } from '../../components/ThemeContext';
import { SkyCanvas } from '../../scene/SkyCanvas';
import { useSkyController } from '../../scene/useSkyController';
import { SaveViewButton } from '../savedViews/SaveViewButton';
import { EventsButton } from './events/EventsButton';
import { InfoCard } from './InfoCard';
import { LayersButton } from './LayersButton';
import { NightPanel } from './night/NightPanel';
import { PlaceButton } from './PlaceButton';
import { CorrectionButtons, PointButton } from './point/PointButtons';
import { PointMessages } from './point/PointMessages';
import { Reticle } from './point/Reticle';
import { usePointMode } from './point/usePointMode';
import { PresetCaption } from './PresetCaption';
import { ReturnHomeButton } from './ReturnHomeButton';
import { SiteControls } from './site/SiteControls';
import { TimeBar } from './time/TimeBar';

const EDGE_MARGIN = 12;

/** The Sky tab, and the stack route 'SkyView', which has a Back button and no tab bar. */
export function SkyScreen({ route }) {
  const styles = useStyles(createStyles);
  const controller = useSkyController();
  const pointMode = usePointMode(controller);
  const insets = useSafeAreaInsets();
  const isStackRoute = route.name === 'SkyView';
  const paddingBottom = EDGE_MARGIN + (isStackRoute ? insets.bottom : 0);
  const [topPanelHeight, setTopPanelHeight] = useState(0);
  const [bottomPanelHeight, setBottomPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <SkyCanvas
        controller={controller}
        labelInsets={{ top: topPanelHeight, bottom: bottomPanelHeight }}
      />
      {pointMode.isActive && <Reticle controller={controller} />}
      <View
        style={[styles.topPanel, { paddingTop: insets.top + EDGE_MARGIN }]}
        onLayout={({ nativeEvent }) => setTopPanelHeight(nativeEvent.layout.height)}
      >
        <View style={styles.row}>
          {isStackRoute ? <BackButton /> : <PlaceButton />}
          <View style={[styles.row, styles.trailing]}>
            <PointButton pointMode={pointMode} />
            <EventsButton />
            <LayersButton />
            <SaveViewButton controller={controller} />
          </View>
        </View>
        <View style={styles.row}>
          {isStackRoute && <PlaceButton />}
          <ReturnHomeButton />
          <View style={[styles.row, styles.trailing]}>
            {pointMode.isActive && <CorrectionButtons pointMode={pointMode} />}
            <SearchButton origin={pointMode.isActive ? 'point' : 'sky'} />
          </View>
        </View>
        {route.params?.caption && !pointMode.isActive && <PresetCaption {...route.params} />}
        {pointMode.isActive && <PointMessages pointMode={pointMode} />}
      </View>
      <View
        style={[styles.bottomPanel, { paddingBottom }]}
        onLayout={({ nativeEvent }) => setBottomPanelHeight(nativeEvent.layout.height)}
      >
        <SiteControls />
        {route.params?.nightId && (
          <NightPanel nightId={route.params.nightId} isHidden={pointMode.isActive} />
        )}
        <InfoCard canFollow={!pointMode.isActive} />
        {/* Above the time bar, the info card would cover the reticle of a small phone. */}
        <View style={pointMode.isGuiding ? styles.hidden : styles.timeBar}>
          <TimeBar />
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
  row: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
  timeBar: { gap: 8, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  bottomPanel: { ...OVERLAY, bottom: 0 },
});
