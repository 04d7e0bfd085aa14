import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { SkyCanvas } from '../../scene/SkyCanvas';
import { useSkyController } from '../../scene/useSkyController';
import { InfoCard } from './InfoCard';
import { LayersButton } from './LayersButton';
import { SiteControls } from './site/SiteControls';

const EDGE_MARGIN = 12;

/** The Sky tab, and the stack route 'SkyView', which has no tab bar below it. */
export function SkyScreen({ route }) {
  const styles = useStyles(createStyles);
  const controller = useSkyController();
  const insets = useSafeAreaInsets();
  const toolbarTop = insets.top + EDGE_MARGIN;
  const paddingBottom = EDGE_MARGIN + (route.name === 'SkyView' ? insets.bottom : 0);
  const [bottomPanelHeight, setBottomPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <SkyCanvas
        controller={controller}
        labelInsets={{ top: toolbarTop + TOUCH_TARGET_SIZE, bottom: bottomPanelHeight }}
      />
      <View style={[styles.toolbar, { top: toolbarTop }]}>
        <View style={styles.buttons}>
          <LayersButton />
        </View>
      </View>
      <View
        style={[styles.bottomPanel, { paddingBottom }]}
        onLayout={({ nativeEvent }) => setBottomPanelHeight(nativeEvent.layout.height)}
      >
        <SiteControls />
        <InfoCard />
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
  toolbar: { ...OVERLAY, flexDirection: 'row', alignItems: 'flex-start' },
  buttons: { flexDirection: 'row', gap: 8, marginLeft: 'auto', pointerEvents: 'box-none' },
  bottomPanel: { ...OVERLAY, bottom: 0 },
});
