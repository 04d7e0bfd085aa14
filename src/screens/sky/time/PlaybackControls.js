import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { STEP_UNITS } from '../../../utils/timeTravel';

/** The step size, and play and step buttons for both directions around `children`. */
export function PlaybackControls({ children }) {
  const { t } = useTranslation('time');
  const playback = useAppStore((state) => state.playback);
  const { setStepUnit, stepTime, startPlayback, pausePlayback } = useAppStoreApi().getState();

  function getPlayButtonProps(direction, label) {
    return playback.isPlaying && playback.direction === direction
      ? { icon: 'pause', label: t('common:pause'), isActive: true, onPress: pausePlayback }
      : { icon: 'play', label, onPress: () => startPlayback(direction) };
  }

  return (
    <>
      <SegmentedControl
        label={t('stepUnit')}
        options={STEP_UNITS.map((value) => ({ value, label: t(`stepUnits.${value}`) }))}
        value={playback.stepUnit}
        onValueChange={setStepUnit}
      />
      <View style={styles.row}>
        <View style={styles.mirrored}>
          <IconButton {...getPlayButtonProps(-1, t('playBackward'))} />
        </View>
        <IconButton icon="remove" label={t('stepBackward')} onPress={() => stepTime(-1)} />
        <View style={styles.center}>{children}</View>
        <IconButton icon="add" label={t('stepForward')} onPress={() => stepTime(1)} />
        <IconButton {...getPlayButtonProps(1, t('playForward'))} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  center: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
