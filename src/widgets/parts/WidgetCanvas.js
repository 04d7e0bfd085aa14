import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../components/ThemeContext';
import { CANVAS_WIDTH } from './geometry';

export const CANVAS_COLOR = '#090d1f';

/**
 * An SVG drawing of CANVAS_WIDTH × `height` units, scaled to the width of its parent. A phone
 * rasterizes a whole Svg again when any child changes, so static art goes in `background`, which
 * has its own. `label` describes the picture; omit it inside a DragSurface.
 */
export function WidgetCanvas({ height, label, background, children }) {
  const { convertColor } = useTheme();
  const style = { aspectRatio: CANVAS_WIDTH / height, backgroundColor: convertColor(CANVAS_COLOR) };
  const accessibilityProps = label && { accessible: true, role: 'img', 'aria-label': label };
  return (
    <View style={style} {...accessibilityProps}>
      {background && <CanvasLayer height={height}>{background}</CanvasLayer>}
      <CanvasLayer height={height}>{children}</CanvasLayer>
    </View>
  );
}

function CanvasLayer({ height, children }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
