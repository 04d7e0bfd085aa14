import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { createImageProps } from '../../components/accessibility';
import { useTheme } from '../../components/ThemeContext';
import { CANVAS_WIDTH } from './canvasLayout';

/**
 * An SVG drawing of `width` × `height` units, scaled to the width of its parent. A phone
 * rasterizes a whole Svg again when any child changes, so static art goes in `background`, one
 * element with an Svg of its own.
 * `label` describes the picture; omit it and `width` inside a DragSurface.
 */
export function WidgetCanvas({ width = CANVAS_WIDTH, height, label, background, children }) {
  const { colors } = useTheme();
  const style = { aspectRatio: width / height, backgroundColor: colors.canvas };
  const viewBox = `0 0 ${width} ${height}`;
  return (
    <View style={style} {...createImageProps(label)}>
      {background && <BackgroundLayer viewBox={viewBox}>{background}</BackgroundLayer>}
      <CanvasLayer viewBox={viewBox}>{children}</CanvasLayer>
    </View>
  );
}

function CanvasLayer({ viewBox, children }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

// The caller creates the `background` element anew on each frame, so compare its type and props.
const BackgroundLayer = memo(
  CanvasLayer,
  (previous, next) =>
    previous.viewBox === next.viewBox &&
    previous.children.type === next.children.type &&
    shallow(previous.children.props, next.children.props),
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
