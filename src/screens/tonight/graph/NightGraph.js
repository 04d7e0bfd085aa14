import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';

import { DAYS_PER_HOUR, containsTime } from '../../../astronomy/night/intervals';
import { createAdjustableProps } from '../../../components/accessibility';
import { SvgLabel } from '../../../components/svg/SvgLabel';
import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useTheme } from '../../../components/ThemeContext';
import { formatClockTime } from '../../../utils/formatTime';
import { createGraphLayout } from './graphLayout';
import { GraphPlot } from './GraphPlot';

// A vertical swipe fails the pan first, and scrolls the page.
const ACTIVATION_OFFSETS = [-6, 6];
const FAILURE_OFFSETS = [-12, 12];
const ADJUSTMENT_STEP_DAYS = DAYS_PER_HOUR / 2;
const NOW_LABEL_HALF_WIDTH = 13;

/** The dusk-to-dawn graph. A drag or tap calls `onCursorChange(jdUt)`. */
export function NightGraph({ summary, width, nowJdUt, cursorJdUt, onCursorChange }) {
  const { t } = useTranslation('tonight');
  const { colors } = useTheme();
  const layout = useMemo(() => createGraphLayout(summary, width), [summary, width]);
  const { plot } = layout;
  const cursorX = layout.convertTimeToX(cursorJdUt);
  const nowX = layout.convertTimeToX(nowJdUt);
  const verticalExtent = { y1: plot.y - 2, y2: plot.y + plot.height };

  const moveCursor = ({ x }) => onCursorChange(layout.convertXToTime(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('night-graph-pan')
      .runOnJS(true)
      .activeOffsetX(ACTIVATION_OFFSETS)
      .failOffsetY(FAILURE_OFFSETS)
      .onStart(moveCursor)
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_OFFSETS[1]).onStart(moveCursor),
  );
  const adjustableProps = createAdjustableProps({
    label: t('graph.label'),
    valueText: formatClockTime(cursorJdUt, summary.night.place),
    onAdjust: (direction) => onCursorChange(cursorJdUt + direction * ADJUSTMENT_STEP_DAYS),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="night-graph" collapsable={false} {...adjustableProps}>
        <GraphPlot summary={summary} layout={layout} />
        <SvgPicture width={width} height={layout.height} style={styles.overlay}>
          {containsTime(summary.night, nowJdUt) && (
            <>
              <Line
                x1={nowX}
                x2={nowX}
                {...verticalExtent}
                stroke={colors.amber}
                strokeDasharray="2 3"
              />
              <SvgLabel
                x={Math.min(nowX, width - NOW_LABEL_HALF_WIDTH)}
                y={6}
                size={10}
                color="amber"
              >
                {t('graph.now')}
              </SvgLabel>
            </>
          )}
          <Line
            x1={cursorX}
            x2={cursorX}
            {...verticalExtent}
            stroke={colors.amber}
            strokeWidth={1.5}
          />
          <Circle
            cx={cursorX}
            cy={verticalExtent.y2}
            r={5.5}
            fill={colors.amber}
            stroke={colors.card}
            strokeWidth={2}
          />
        </SvgPicture>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
