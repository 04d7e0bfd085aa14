import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { triggerSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressFeedback } from '../../components/PressFeedback';
import { RedModeToggle } from '../../components/RedModeToggle';
import { Sheet } from '../../components/Sheet';
import { useStyles } from '../../components/ThemeContext';
import { selectLayers } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

const LAYER_ICONS = {
  constellationLines: 'analytics-outline',
  constellationNames: 'text-outline',
  starNames: 'star-outline',
  milkyWay: 'cloudy-night-outline',
  deepSky: 'sparkles-outline',
  userConstellations: 'brush-outline',
  ecliptic: 'planet-outline',
  grid: 'globe-outline',
  celestialPole: 'locate-outline',
  sunPath: 'sunny-outline',
  daylight: 'partly-sunny-outline',
  ground: 'image-outline',
};

function LayerTile({ layerName, isVisible }) {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  const setLayerVisibility = useAppStore((state) => state.setLayerVisibility);
  const label = t(`layers.names.${layerName}`);

  function toggleLayer() {
    triggerSelectionHaptic();
    setLayerVisibility(layerName, !isVisible);
  }

  return (
    <PressFeedback
      role="switch"
      aria-label={label}
      aria-checked={isVisible}
      onPress={toggleLayer}
      style={[styles.tile, isVisible && styles.activeTile]}
    >
      <View style={[styles.badge, isVisible && styles.activeBadge]}>
        <Icon
          name={LAYER_ICONS[layerName]}
          size={17}
          color={isVisible ? 'onAccent' : 'textSecondary'}
        />
      </View>
      <AppText
        variant="small"
        color={isVisible ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressFeedback>
  );
}

function LayerControls() {
  const styles = useStyles(createStyles);
  const layers = useAppStore(useShallow(selectLayers));
  return (
    <>
      <RedModeToggle />
      <View style={styles.grid}>
        {Object.keys(LAYER_ICONS).map((layerName) => (
          <LayerTile key={layerName} layerName={layerName} isVisible={layers[layerName]} />
        ))}
      </View>
    </>
  );
}

/** The toolbar button and its sheet. The sky stays undimmed, so each change shows at once. */
export function LayersButton() {
  const { t } = useTranslation('sky');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="layers-outline"
        label={t('layers.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isBackdropClear
        isVisible={isSheetVisible}
        title={t('layers.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <LayerControls />
      </Sheet>
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingVertical: 3,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  activeTile: { backgroundColor: colors.raised },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  activeBadge: { backgroundColor: colors.accent },
  label: { flex: 1 },
});
