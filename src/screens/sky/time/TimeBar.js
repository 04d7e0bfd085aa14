import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PlayButton } from '../../../components/PlayButton';
import { PressFeedback } from '../../../components/PressFeedback';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { useStyles } from '../../../components/ThemeContext';
import { TimeHeading } from '../../../components/TimeHeading';
import { useClockNotes, useViewedTime } from '../../../components/useViewedTime';
import { useProAction } from '../../../navigation/useProAction';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { formatClockTime, formatDayMonth, formatFullDate } from '../../../utils/formatTime';
import { NowButton } from './NowButton';
import { TimeLimitPrompt } from './TimeLimitPrompt';
import { TimeRuler } from './TimeRuler';
import { TimeSheet } from './TimeSheet';
import { useSkyClock } from './useSkyClock';

/**
 * `isCompact` leaves out the ruler. `onSheetTopChange` gets the distance in points from the top of
 * the window to the time sheet, or null when that closes.
 */
export function TimeBar({ isCompact, onSheetTopChange }) {
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const store = useAppStoreApi();
  const runAfterPurchase = useProAction();
  useSkyClock();

  function closeSheet() {
    setIsSheetVisible(false);
    onSheetTopChange(null);
    store.getState().dismissTimeLimit();
  }

  function openProScreen() {
    const { requestedJdUt, travelToTime } = store.getState();
    closeSheet();
    runAfterPurchase(() => travelToTime(requestedJdUt));
  }

  return (
    <>
      {!isSheetVisible && <TimeLimitPrompt onUnlock={openProScreen} />}
      <View testID="time-bar" style={[styles.bar, isCompact && styles.compactBar]}>
        <View style={styles.row}>
          <TimeSummaryButton onPress={() => setIsSheetVisible(true)} />
          <PlaybackButton />
          <NowButton />
        </View>
        <ClockNotes />
        {!isCompact && <TimeRuler />}
      </View>
      <TimeSheet
        isVisible={isSheetVisible}
        onLayout={({ nativeEvent }) => onSheetTopChange(nativeEvent.layout.y)}
        onClose={closeSheet}
        onUnlock={openProScreen}
      />
    </>
  );
}

function TimeSummaryButton({ onPress }) {
  const { t } = useTranslation('time');
  const styles = useStyles(createStyles);
  const { jdUt, place, localTime } = useViewedTime();
  const clockTime = formatClockTime(jdUt, place);

  return (
    <PressFeedback
      aria-label={t('changeTime', { date: formatFullDate(jdUt, place), clockTime })}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.summary}
    >
      <TimeHeading
        localTime={localTime}
        details={[formatDayMonth(jdUt, place, 'short'), clockTime]}
        accessory={
          localTime.calendar !== 'julian' && (
            <Icon name="chevron-up" size={16} color="textSecondary" />
          )
        }
      />
    </PressFeedback>
  );
}

/** On a line of their own, the notes do not wrap, so the bar keeps its height during playback. */
function ClockNotes() {
  const { jdUt, place } = useViewedTime();
  const notes = useClockNotes(jdUt, place);
  if (notes.length === 0) return null;
  return (
    <AppText variant="small" color="textSecondary">
      {notes.join(' · ')}
    </AppText>
  );
}

function PlaybackButton() {
  const isPlaying = useAppStore((state) => state.playback.isPlaying);
  const startPlayback = useAppStore((state) => state.startPlayback);
  const pausePlayback = useAppStore((state) => state.pausePlayback);
  return (
    <PlayButton
      isPlaying={isPlaying}
      onPress={isPlaying ? pausePlayback : () => startPlayback(1)}
    />
  );
}

const createStyles = ({ colors, radii }) => ({
  bar: {
    paddingHorizontal: 14,
    paddingTop: 10,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  compactBar: { paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
