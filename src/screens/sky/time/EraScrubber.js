import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RangeSlider } from '../../../components/RangeSlider';
import { useTheme } from '../../../components/ThemeContext';
import { useCurrentYear, useViewedTime } from '../../../components/useViewedTime';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../../store/accessPolicy';
import { selectIsPro, selectTargetJdUt } from '../../../store/selectors';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { formatYear } from '../../../utils/formatTime';
import { convertPositionToYear, convertYearToPosition } from './eras';

const SCREEN_READER_STEP_YEARS = 500;

export function EraScrubber() {
  const { t } = useTranslation('time');
  const { setYear, returnToNow } = useAppStoreApi().getState();
  const isPro = useAppStore(selectIsPro);
  const currentYear = useCurrentYear();
  const { year } = useViewedTime(selectTargetJdUt).localTime;
  // A `value` that changes during a drag pulls the native thumb away from the finger.
  const [dragStartPosition, setDragStartPosition] = useState(null);
  const position = convertYearToPosition(year, currentYear);
  // The thumb stops in the first locked year, which makes the store report the limit.
  const lockPosition = convertYearToPosition(FREE_START_YEAR - 1, currentYear);

  function scrubToPosition(newPosition) {
    // In the current year, the held season may not have come yet.
    setYear(Math.min(convertPositionToYear(newPosition, currentYear), currentYear - 1));
  }

  function finishScrubbing(endPosition) {
    setDragStartPosition(null);
    if (convertPositionToYear(endPosition, currentYear) === currentYear) returnToNow();
    else scrubToPosition(endPosition);
  }

  return (
    <View>
      <View>
        <RangeSlider
          testID="era-slider"
          label={t('era')}
          valueText={formatYear(year)}
          value={dragStartPosition ?? position}
          lowerLimit={isPro ? 0 : lockPosition}
          onSlidingStart={() => setDragStartPosition(position)}
          onValueChange={scrubToPosition}
          onSlidingComplete={finishScrubbing}
          onAdjust={(direction) => setYear(year + direction * SCREEN_READER_STEP_YEARS)}
        />
        {!isPro && <LockedTrack fraction={lockPosition} />}
      </View>
      <View aria-hidden style={styles.labels}>
        {!isPro && <Icon name="lock-closed" size={11} color="textSecondary" />}
        <AppText variant="small" color="textSecondary" style={styles.startLabel}>
          {formatYear(PRO_START_YEAR)}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          style={[styles.limitLabel, { left: `${100 * lockPosition}%` }]}
        >
          {formatYear(FREE_START_YEAR)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('today')}
        </AppText>
      </View>
    </View>
  );
}

/** Covers the locked `fraction` of the track with a dashed line, up to the edge of the thumb. */
function LockedTrack({ fraction }) {
  const { colors } = useTheme();
  const lineProps = { x2: '100%', y1: '50%', y2: '50%' };
  return (
    <View style={[styles.lockedTrack, { right: `${100 * (1 - fraction)}%` }]}>
      <Svg width="100%" height="100%">
        <Line {...lineProps} stroke={colors.card} strokeWidth={8} />
        <Line {...lineProps} stroke={colors.selected} strokeWidth={4} strokeDasharray="5 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lockedTrack: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    marginRight: 18,
    pointerEvents: 'none',
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: -6 },
  startLabel: { flex: 1 },
  limitLabel: { position: 'absolute', width: 80, marginLeft: -40, textAlign: 'center' },
});
