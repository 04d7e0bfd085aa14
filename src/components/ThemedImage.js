import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ThemedSvgImage } from './svg/ThemedSvgImage';
import { useTheme } from './ThemeContext';

/** A decorative bundled bitmap that covers the box given by `style`, and turns red in red mode. */
export function ThemedImage({ source, style }) {
  const { isRed } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isRed ? (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <ThemedSvgImage
            href={source}
            width="100%"
            height="100%"
            preserveAspectRatio="xMidYMid slice"
          />
        </Svg>
      ) : (
        <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
