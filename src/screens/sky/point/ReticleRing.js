import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useTheme } from '../../../components/ThemeContext';
import { CENTER_RADIUS_PT as RADIUS } from '../../../scene/picking';

const SIZE = 2 * RADIUS + 4;
const TICK_PATH = `M0 ${-RADIUS}v8M0 ${RADIUS}v-8M${-RADIUS} 0h8M${RADIUS} 0h-8`;

/** The circle within which the reticle names an object, centred on `children`. */
export function ReticleRing({ isHighlighted, children }) {
  const { colors } = useTheme();
  return (
    <View testID="reticle" style={styles.ring}>
      <SvgPicture width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${SIZE / 2} ${SIZE / 2})`}
          fill="none"
          stroke={isHighlighted ? colors.accentText : colors.text}
          strokeLinecap="round"
        >
          <Circle r={RADIUS} strokeWidth={1.25} strokeOpacity={isHighlighted ? 0.8 : 0.4} />
          <Path d={TICK_PATH} strokeWidth={2} strokeOpacity={0.9} />
        </G>
      </SvgPicture>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
