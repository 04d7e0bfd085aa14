import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressFeedback } from '../../../components/PressFeedback';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { useStyles } from '../../../components/ThemeContext';
import { useAppStore, useServices } from '../../../store/StoreContext';
import {
  formatClockName,
  formatClockTime,
  formatDayMonth,
  formatFullDate,
  formatTimeUncertainty,
} from '../../../utils/formatTime';
import { NowButton } from './NowButton';
import { TimeHeading } from './TimeHeading';
import { TimeLimitPrompt } from './TimeLimitPrompt';
import { TimeRuler } from './TimeRuler';
import { TimeSheet } from './TimeSheet';
import { useSkyClock } from './useSkyClock';
import { useViewedTime } from './useViewedTime';

export function TimeBar() {
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useSkyClock();

  return (
    <>
      {!isSheetVisible && <TimeLimitPrompt />}
      <View testID="time-bar" style={styles.bar}>
        <View style={styles.row}>
          <TimeSummaryButton onPress={() => setIsSheetVisible(true)} />
          <PlayButton />
          <NowButton />
        </View>
        <TimeRuler />
      </View>
      <TimeSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

function TimeSummaryButton({ onPress }) {
  const { t } = useTranslation('time');
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const [deviceTimeZone] = useState(clock.getTimeZone);
  const { jdUt, place, localTime } = useViewedTime();
  const clockTime = formatClockTime(jdUt, place);
  const notes = [formatClockName(jdUt, place, deviceTimeZone), formatTimeUncertainty(jdUt)];

  return (
    <PressFeedback
      aria-label={t('changeTime', { date: formatFullDate(jdUt, place), clockTime })}
      accessibilityHint={notes.filter(Boolean).join(', ')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.summary}
    >
      <TimeHeading
        localTime={localTime}
        details={[formatDayMonth(jdUt, place, 'short'), clockTime, ...notes]}
        accessory={
          localTime.calendar !== 'julian' && (
            <Icon name="chevron-up" size={16} color="textSecondary" />
          )
        }
      />
    </PressFeedback>
  );
}

function PlayButton() {
  const { t } = useTranslation('time');
  const isPlaying = useAppStore((state) => state.playback.isPlaying);
  const startPlayback = useAppStore((state) => state.startPlayback);
  const pausePlayback = useAppStore((state) => state.pausePlayback);
  return isPlaying ? (
    <IconButton icon="pause" label={t('pause')} isActive onPress={pausePlayback} />
  ) : (
    <IconButton icon="play" label={t('play')} onPress={() => startPlayback(1)} />
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    paddingHorizontal: 14,
    paddingTop: 10,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
