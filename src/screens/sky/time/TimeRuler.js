import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { MINUTES_PER_DAY, computeModulo } from '../../../astronomy';
import { createAdjustableProps } from '../../../components/accessibility';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Scrim } from '../../../components/Scrim';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { useStyles, useTheme } from '../../../components/ThemeContext';
import { useViewedTime } from '../../../components/useViewedTime';
import { useAppStoreApi } from '../../../store/StoreContext';
import { formatClockTime, formatTwoDigits } from '../../../utils/formatTime';
import { getLocalClock } from '../../../utils/localTime';

const HOUR_WIDTH = 66;
const TICK_MINUTES = 10;
// Hours drawn on each side of the cursor; enough for the widest phone.
const MARGIN_HOURS = 4;
const TICK_STRIP_WIDTH = 2 * MARGIN_HOURS * HOUR_WIDTH;
const LABEL_HOURS = Array.from(
  { length: 24 + 2 * MARGIN_HOURS },
  (_, index) => index - MARGIN_HOURS,
);
const TICK_PATH = Array.from({ length: (2 * MARGIN_HOURS * 60) / TICK_MINUTES }, (_, index) => {
  const minutes = index * TICK_MINUTES;
  return `M${(minutes / 60) * HOUR_WIDTH} 16v${minutes % 60 === 0 ? -14 : -7}`;
}).join('');

/** A strip of hours under a fixed cursor. Dragging it moves the sky's time. */
export function TimeRuler() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const hourOfDay = useSharedValue(0);
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(hourOfDay.get() % 1) * HOUR_WIDTH }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -hourOfDay.get() * HOUR_WIDTH }],
  }));

  return (
    <RulerControl hourOfDay={hourOfDay}>
      <Animated.View style={[styles.ticks, tickStyle]}>
        <Svg width={TICK_STRIP_WIDTH} height={16}>
          <Path d={TICK_PATH} stroke={colors.textSecondary} strokeOpacity={0.6} />
        </Svg>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.labels, labelStyle]}>
        {LABEL_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {`${formatTwoDigits(computeModulo(hour, 24))}:00`}
          </AppText>
        ))}
      </Animated.View>
      <Scrim
        opacities={[1, 0, 0, 1]}
        locations={[0, 0.2, 0.8, 1]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.edgeFade}
      />
      <View style={styles.cursor} />
    </RulerControl>
  );
}

/** Connects the ruler to the store. The strip follows `hourOfDay` without a React render. */
function RulerControl({ hourOfDay, children }) {
  const { t } = useTranslation('time');
  const styles = useStyles(createStyles);
  const store = useAppStoreApi();
  const { jdUt, place } = useViewedTime();
  const { offsetMinutes } = getLocalClock(jdUt, place);

  useEffect(() => {
    function updateHourOfDay(state) {
      hourOfDay.set(computeModulo((state.jdUt + 0.5) * 24 + offsetMinutes / 60, 24));
    }
    updateHourOfDay(store.getState());
    return store.subscribe(updateHourOfDay);
  }, [store, hourOfDay, offsetMinutes]);

  function addMinutes(minutes) {
    const state = store.getState();
    state.setTime(state.jdUt + minutes / MINUTES_PER_DAY);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onChange(({ changeX }) => addMinutes((-changeX / HOUR_WIDTH) * 60));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        {...createAdjustableProps({
          label: t('timeOfDay'),
          valueText: formatClockTime(jdUt, place),
          onAdjust: (direction) => addMinutes(direction * TICK_MINUTES),
        })}
        collapsable={false}
        style={styles.ruler}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }) => ({
  ruler: { height: TOUCH_TARGET_SIZE + 4, overflow: 'hidden' },
  ticks: { position: 'absolute', top: 8, left: '50%', marginLeft: -TICK_STRIP_WIDTH / 2 },
  labels: {
    position: 'absolute',
    top: 25,
    left: '50%',
    width: LABEL_HOURS.length * HOUR_WIDTH,
    marginLeft: -(MARGIN_HOURS + 0.5) * HOUR_WIDTH,
    flexDirection: 'row',
  },
  label: { width: HOUR_WIDTH, fontSize: 11, lineHeight: 16, textAlign: 'center' },
  // It stops short of the time bar's rounded border.
  edgeFade: { position: 'absolute', top: 0, right: 0, bottom: 4, left: 0 },
  cursor: {
    alignSelf: 'center',
    width: 3,
    height: 20,
    marginTop: 5,
    borderRadius: 1.5,
    backgroundColor: colors.amber,
  },
});
