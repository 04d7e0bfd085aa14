import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** An Svg that takes no touches. `label` describes it to screen readers; without one it is hidden. */
export function SvgPicture({ width, height, label, style, children }) {
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.frame, { width, height }, style]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
