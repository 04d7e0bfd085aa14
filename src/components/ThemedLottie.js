import LottieView from 'lottie-react-native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatHexColor, parseHexColor } from '../utils/hexColor';
import { useTheme } from './ThemeContext';
import { useIsScreenActive } from './useIsScreenActive';

const PAINT_TYPES = ['fl', 'st'];

/** `channels` is a Lottie colour: red, green, blue and alpha from 0 to 1. */
function convertChannels(channels, convertColor) {
  return parseHexColor(convertColor(formatHexColor(channels)));
}

function convertPaints(animation, convertColor) {
  return JSON.parse(JSON.stringify(animation), (key, node) =>
    PAINT_TYPES.includes(node?.ty)
      ? { ...node, c: { ...node.c, k: convertChannels(node.c.k, convertColor) } }
      : node,
  );
}

/**
 * A decorative Lottie `animation` with constant fill and stroke colours, which follow red mode. It
 * holds its first frame under reduced motion and while its screen is hidden.
 */
export function ThemedLottie({ animation, size, isLooping = true }) {
  const { convertColor } = useTheme();
  const isScreenActive = useIsScreenActive();
  const isPlaying = !useReducedMotion() && isScreenActive;
  const source = useMemo(() => convertPaints(animation, convertColor), [animation, convertColor]);
  const style = { width: size, height: size };

  return (
    <View aria-hidden style={style}>
      <LottieView
        key={String(isPlaying)}
        source={source}
        autoPlay={isPlaying}
        loop={isLooping}
        style={style}
        webStyle={style}
      />
    </View>
  );
}
