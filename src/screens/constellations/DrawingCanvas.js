import { memo, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { triggerSelectionHaptic } from '../../components/haptics';
import { IconButton } from '../../components/IconButton';
import { useStyles } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatStarName } from '../../content/skyObjects';
import { getStar } from '../../content/stars';
import { selectChartRotationDeg } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { MAX_LINE_COUNT } from '../../store/userConstellationSlice';
import { eraseLine, selectStar } from './drawing';
import { DrawingChart } from './DrawingChart';
import { DrawingToolbar, TOOLBAR_HEIGHT } from './DrawingToolbar';
import { createCenteredView, findTappedLine, findTappedStar, zoomView } from './editorView';
import { FindStarSheet } from './FindStarSheet';

const ZOOM_STEP = 1.5;
// Above the keyboard of a small phone, the controls would cover the whole chart.
const MIN_CONTROLS_HEIGHT = 330;
const HINT_AREA_HEIGHT = 50;
const BUTTON_AREA = { width: 56, height: 206 };

function computeCanvasLayout({ width, height }) {
  if (height < MIN_CONTROLS_HEIGHT) return { hasControls: false, chartSize: { width, height } };
  const bottom = height - TOOLBAR_HEIGHT;
  const controlBoxes = [
    { left: 0, right: width, top: 0, bottom: HINT_AREA_HEIGHT },
    { left: width - BUTTON_AREA.width, right: width, top: bottom - BUTTON_AREA.height, bottom },
  ];
  return { hasControls: true, chartSize: { width, height: bottom }, controlBoxes };
}

function getHintKey({ lines, activeHip, errorCode }, isErasing) {
  if (errorCode) return errorCode;
  if (isErasing) return 'erase';
  if (activeHip !== null) return 'continue';
  return lines.length === 0 ? 'start' : 'nextStroke';
}

const DrawingHint = memo(function DrawingHint({ drawing, isErasing }) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor.hints' });
  const styles = useStyles(createStyles);
  const star = drawing.activeHip && formatStarName(getStar(drawing.activeHip));
  const hint = t(getHintKey(drawing, isErasing), { star, maxLineCount: MAX_LINE_COUNT });
  useAnnouncement(hint);

  return (
    <View style={styles.hint}>
      <AppText variant="small" color={drawing.errorCode ? 'amber' : 'text'} isCentered>
        {hint}
      </AppText>
    </View>
  );
});

const ViewButtons = memo(function ViewButtons({
  hasFigures,
  onFiguresChange,
  onFindingChange,
  onViewChange,
}) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor' });
  const styles = useStyles(createStyles);
  const zoomChart = (factor) => onViewChange((view) => zoomView(view, factor));

  return (
    <View style={styles.viewButtons}>
      <IconButton icon="search" label={t('find')} onPress={() => onFindingChange(true)} />
      <IconButton
        icon="analytics-outline"
        label={t('figures')}
        isActive={hasFigures}
        onPress={() => onFiguresChange(!hasFigures)}
      />
      <IconButton icon="add" label={t('zoomIn')} onPress={() => zoomChart(ZOOM_STEP)} />
      <IconButton icon="remove" label={t('zoomOut')} onPress={() => zoomChart(1 / ZOOM_STEP)} />
    </View>
  );
});

/** The chart with its hint and tools. It fills its parent; `ref.getView()` reads its camera. */
export const DrawingCanvas = memo(function DrawingCanvas({
  ref,
  initialView,
  drawing,
  onDrawingChange,
}) {
  const styles = useStyles(createStyles);
  const [view, setView] = useState(initialView);
  const [{ chartSize, hasControls, controlBoxes }, setLayout] = useState({});
  const [isErasing, setIsErasing] = useState(false);
  const [hasFigures, setHasFigures] = useState(false);
  const rotationDeg = useAppStore(selectChartRotationDeg);
  const [isFinding, setIsFinding] = useState(false);
  useImperativeHandle(ref, () => ({ getView: () => view }), [view]);

  function handleTap(projection, point) {
    Keyboard.dismiss();
    const findTarget = isErasing ? findTappedLine : findTappedStar;
    const target = findTarget(projection, drawing.lines, point);
    if (!target) return;
    triggerSelectionHaptic();
    const nextDrawing = isErasing ? eraseLine(drawing, target) : selectStar(drawing, target.hip);
    onDrawingChange(nextDrawing);
    if (nextDrawing.lines.length === 0) setIsErasing(false);
  }

  return (
    <View
      testID="drawing-canvas"
      onLayout={({ nativeEvent }) => setLayout(computeCanvasLayout(nativeEvent.layout))}
      style={styles.canvas}
    >
      <View style={styles.chartArea}>
        {chartSize?.height > 0 && (
          <DrawingChart
            size={chartSize}
            view={view}
            drawing={drawing}
            hasFigures={hasFigures}
            onViewChange={setView}
            reservedBoxes={controlBoxes}
            onTap={handleTap}
          />
        )}
        {hasControls && (
          <View style={styles.controls}>
            <DrawingHint drawing={drawing} isErasing={isErasing} />
            <ViewButtons
              hasFigures={hasFigures}
              onFiguresChange={setHasFigures}
              onFindingChange={setIsFinding}
              onViewChange={setView}
            />
          </View>
        )}
      </View>
      {hasControls && (
        <DrawingToolbar
          drawing={drawing}
          isErasing={isErasing}
          onDrawingChange={onDrawingChange}
          onErasingChange={setIsErasing}
        />
      )}
      {isFinding && (
        <FindStarSheet
          onSelect={(direction) => setView(createCenteredView(direction, rotationDeg))}
          onClose={() => setIsFinding(false)}
        />
      )}
    </View>
  );
});

const createStyles = ({ colors, radii }) => ({
  canvas: { flex: 1, userSelect: 'none' },
  chartArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.nightSky },
  controls: { flex: 1, gap: 8, padding: 10, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  viewButtons: { marginTop: 'auto', alignSelf: 'flex-end', gap: 6 },
});
