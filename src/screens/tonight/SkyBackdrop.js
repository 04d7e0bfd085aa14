import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createAstronomicalTime } from '../../astronomy';
import { Scrim } from '../../components/Scrim';
import { StarChart } from '../../components/StarChart';
import { createHorizonProjection } from '../../components/starChart/chartProjection';
import { useTheme } from '../../components/ThemeContext';
import { DeferredContent } from './DeferredContent';

const HEIGHT = 380;
// Covers the area that iOS reveals when the page is pulled down.
const OVERSCROLL_HEIGHT = 600;
const VIEW = { azDeg: 180, altDeg: 70, fovDeg: 80 };
const MAGNITUDE_LIMIT = 5.2;
// Stars dim below the title, where one could be read as a decimal point. The offsets are
// from the status bar.
const TEXT_MASK_OFFSETS = [20, 80];

/** The evening's real stars behind the top of the page, fading into its background. */
export const SkyBackdrop = memo(function SkyBackdrop({ night }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const time = createAstronomicalTime(night.eveningJdUt);

  return (
    <View style={[styles.backdrop, { backgroundColor: colors.nightSky }]}>
      {!night.isMidnightSun && (
        <DeferredContent>
          <StarChart
            projection={createHorizonProjection({
              width,
              height: HEIGHT,
              time,
              observer: night.place,
              ...VIEW,
            })}
            magnitudeLimit={MAGNITUDE_LIMIT}
            hasBackground={false}
            hasConstellationLines={false}
            hasCompass={false}
            style={styles.stars}
          />
        </DeferredContent>
      )}
      <Scrim
        color="nightSky"
        opacities={[0, 0.75]}
        locations={TEXT_MASK_OFFSETS.map((offset) => (insets.top + offset) / HEIGHT)}
        style={styles.fade}
      />
      <Scrim style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT + HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  stars: { opacity: 0.6 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: HEIGHT },
});
