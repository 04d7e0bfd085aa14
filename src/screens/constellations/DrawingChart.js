import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { createImageProps } from '../../components/accessibility';
import { StarChart } from '../../components/StarChart';
import { listChartStars } from '../../components/starChart/chartStars';
import { createCirclePath } from '../../components/svg/paths';
import { NORMAL_THEME } from '../../components/theme';
import { useTheme } from '../../components/ThemeContext';
import { useGuardedPress } from '../../components/useGuardedPress';
import { listLineStars } from '../../content/listLineStars';
import { formatStarName } from '../../content/skyObjects';
import { getStar } from '../../content/stars';
import { ChartGestures } from './ChartGestures';
import { computeMagnitudeLimit, createViewProjection, panView } from './editorView';

const VERTEX_RADIUS = 5.5;
const ACTIVE_RING_RADIUS = 14;
// Each frame of a gesture projects every star to the limit, so the faint ones wait for its end.
const MOVING_MAGNITUDE_LIMIT = 5.2;
const ACCESSIBLE_STAR_COUNT = 10;
const ACCESSIBLE_MAGNITUDE_LIMIT = 4;
const PAN_ACTIONS = {
  panLeft: { x: 160, y: 0 },
  panRight: { x: -160, y: 0 },
  panUp: { x: 0, y: 160 },
  panDown: { x: 0, y: -160 },
};

/** The editor's star chart. `onTap(projection, point)` receives chart coordinates. */
export function DrawingChart({
  size,
  view,
  drawing,
  hasFigures,
  reservedBoxes,
  onViewChange,
  onTap,
}) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor' });
  const { colors } = useTheme();
  const [isMoving, setIsMoving] = useState(false);
  const projection = useMemo(() => createViewProjection(view, size), [view, size]);
  const { lines, activeHip } = drawing;
  const { onTouchStart, onPress: handleTap } = useGuardedPress((point) => onTap(projection, point));

  const vertexPath = listLineStars(lines)
    .map(projection.projectStar)
    .filter(projection.containsPoint)
    .map((point) => createCirclePath(point, VERTEX_RADIUS))
    .join('');
  const activeMarker = activeHip !== null && {
    point: projection.projectStar(getStar(activeHip)),
    ringRadius: ACTIVE_RING_RADIUS,
    color: NORMAL_THEME.colors.accentText,
    label: formatStarName(getStar(activeHip)),
    labelColor: 'accentText',
  };

  // A screen reader cannot aim at a star, so it gets an action for each of the brightest.
  const accessibleStars = isMoving ? [] : listChartStars(projection, ACCESSIBLE_MAGNITUDE_LIMIT);
  const actions = [
    ...accessibleStars.slice(0, ACCESSIBLE_STAR_COUNT).map((point) => ({
      name: `star:${point.star.hip}`,
      label: t('actions.selectStar', { star: formatStarName(point.star) }),
      performAction: () => onTap(projection, point),
    })),
    ...Object.entries(PAN_ACTIONS).map(([name, shift]) => ({
      name,
      label: t(`actions.${name}`),
      performAction: () => onViewChange(panView(view, shift)),
    })),
  ];

  return (
    <View
      {...createImageProps(t('chart'))}
      testID="drawing-chart"
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.performAction()
      }
      onTouchStart={onTouchStart}
      style={StyleSheet.absoluteFill}
    >
      <StarChart
        projection={projection}
        magnitudeLimit={Math.min(
          computeMagnitudeLimit(projection),
          isMoving ? MOVING_MAGNITUDE_LIMIT : Infinity,
        )}
        lines={lines}
        lineColor="userConstellation"
        markers={activeMarker ? [activeMarker] : []}
        reservedBoxes={reservedBoxes}
        hasStarNames={!isMoving}
        hasConstellationLines={hasFigures}
        hasConstellationNames={hasFigures && !isMoving}
      >
        {vertexPath !== '' && (
          <Path d={vertexPath} fill="none" stroke={colors.userConstellation} strokeOpacity={0.7} />
        )}
      </StarChart>
      <ChartGestures
        size={size}
        onViewChange={onViewChange}
        onMovingChange={setIsMoving}
        onTap={handleTap}
      />
    </View>
  );
}
