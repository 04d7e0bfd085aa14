import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { PlayButton } from '../../components/PlayButton';
import { RangeSlider } from '../../components/RangeSlider';
import { useStyles } from '../../components/ThemeContext';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { CANVAS_WIDTH } from './canvasLayout';
import { computeLabelShifts, findDetent } from './detents';

const NO_DETENTS = [];
const DETENT_RADIUS = 4;
// The slider allocates an array entry per step on every render, so finer ranges are rounded here.
const MAX_NATIVE_STEP_COUNT = 400;
const THUMB_RADIUS = 12;
const DETENT_LABEL_WIDTH = 96;
const MIN_LABEL_SPACING = 48;

/**
 * A slider over [minimum, maximum] in multiples of `step`. It snaps to `detents`, a stable array
 * of { value, label? }. `hasHeader` shows `label` and `valueText`, which otherwise only a screen
 * reader gets. `onTogglePlayback` adds a play button.
 */
export const Scrubber = memo(function Scrubber({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step = 1,
  detents = NO_DETENTS,
  color,
  hasHeader,
  isPlaying,
  onTogglePlayback,
  onValueChange,
  style,
}) {
  const styles = useStyles(createStyles);
  const [trackWidth, setTrackWidth] = useState(CANVAS_WIDTH);
  const stepCount = Math.round((maximum - minimum) / step);
  const stepPosition = (stepCount * (value - minimum)) / (maximum - minimum);
  const activeDetent = findDetent(detents, value, 0);
  useChangeHaptic(activeDetent?.value);

  function handleSliderChange(nextStepPosition) {
    const stepIndex = Math.round(nextStepPosition);
    // The slider also reports movement within a step, and the browser's echoes the value it is given.
    if (stepIndex === Math.round(stepPosition)) return;
    const steppedValue = minimum + ((maximum - minimum) * stepIndex) / stepCount;
    const detent = findDetent(
      detents,
      steppedValue,
      ((maximum - minimum) * DETENT_RADIUS) / trackWidth,
    );
    onValueChange(detent?.value ?? steppedValue);
  }

  return (
    <View style={[styles.row, hasHeader && styles.rowWithHeader, style]}>
      {onTogglePlayback && <PlayButton isPlaying={isPlaying} onPress={onTogglePlayback} />}
      <View
        style={styles.track}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        {hasHeader && (
          <View aria-hidden style={styles.header}>
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.track}
            >
              {label}
            </AppText>
            <AppText variant="captionFigure" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {valueText}
            </AppText>
          </View>
        )}
        <View style={detents.some((detent) => detent.label) && styles.labelledTrack}>
          <DetentMarks
            detents={detents}
            activeDetent={activeDetent}
            minimum={minimum}
            maximum={maximum}
            trackWidth={trackWidth}
          />
          <RangeSlider
            label={label}
            valueText={valueText}
            color={color}
            maximumValue={stepCount}
            step={stepCount <= MAX_NATIVE_STEP_COUNT ? 1 : 0}
            value={stepPosition}
            onValueChange={handleSliderChange}
          />
        </View>
      </View>
    </View>
  );
});

const DetentMarks = memo(function DetentMarks({
  detents,
  activeDetent,
  minimum,
  maximum,
  trackWidth,
}) {
  const styles = useStyles(createStyles);
  const labelledDetents = detents.filter(({ label }) => label).sort((a, b) => a.value - b.value);
  const pointsPerUnit = (trackWidth - 2 * THUMB_RADIUS) / (maximum - minimum);
  const labelShifts = computeLabelShifts(
    labelledDetents.map(({ value }) => value * pointsPerUnit),
    MIN_LABEL_SPACING,
  );
  return (
    <View aria-hidden style={styles.detents}>
      {detents.map((detent) => {
        const fraction = (detent.value - minimum) / (maximum - minimum);
        return (
          <View key={detent.value} style={[styles.detent, { left: `${100 * fraction}%` }]}>
            <View style={styles.tick} />
            <AppText
              variant="small"
              color={detent === activeDetent ? 'amber' : 'textSecondary'}
              maxFontSizeMultiplier={1}
              style={[
                styles.detentLabel,
                { transform: [{ translateX: labelShifts[labelledDetents.indexOf(detent)] ?? 0 }] },
                fraction === 0 && styles.firstLabel,
                fraction === 1 && styles.lastLabel,
              ]}
            >
              {detent.label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  // Offsets the empty lower half of the slider's touch target.
  rowWithHeader: { marginTop: 6, marginBottom: -6 },
  track: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginBottom: -8 },
  labelledTrack: { paddingBottom: 6 },
  detents: { position: 'absolute', top: 27, left: THUMB_RADIUS, right: THUMB_RADIUS },
  detent: {
    position: 'absolute',
    width: DETENT_LABEL_WIDTH,
    marginLeft: -DETENT_LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: 2,
  },
  tick: { width: 1.5, height: 5, borderRadius: 1, backgroundColor: colors.textSecondary },
  detentLabel: { fontSize: 11, width: DETENT_LABEL_WIDTH, textAlign: 'center' },
  firstLabel: { textAlign: 'left', left: DETENT_LABEL_WIDTH / 2 - THUMB_RADIUS },
  lastLabel: { textAlign: 'right', right: DETENT_LABEL_WIDTH / 2 - THUMB_RADIUS },
});
