import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createImageProps } from '../accessibility';

/** An Svg that takes no touches. `label` describes it to screen readers; without one it is hidden. */
export function SvgPicture({ width, height, label, style, children }) {
  return (
    <View {...createImageProps(label)} style={[styles.frame, { width, height }, style]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
