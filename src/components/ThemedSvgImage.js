import { Defs, FeColorMatrix, Filter, Image } from 'react-native-svg';

import { LUMA_WEIGHTS, RED_MODE_CHANNEL_GAINS } from './theme';
import { useTheme } from './ThemeContext';
import { useSvgId } from './useSvgId';

const RED_COLOR_MATRIX = [
  ...RED_MODE_CHANNEL_GAINS.map((gain) => [...LUMA_WEIGHTS.map((weight) => weight * gain), 0, 0]),
  [0, 0, 0, 1, 0],
]
  .flat()
  .join(' ');

/** A bitmap inside an Svg that turns red in red mode. Takes the props of the SVG Image. */
export function ThemedSvgImage(imageProps) {
  const { isRed } = useTheme();
  const filterId = useSvgId('red');
  if (!isRed) return <Image {...imageProps} />;

  return (
    <>
      <Defs>
        <Filter id={filterId} x="0%" y="0%" width="100%" height="100%">
          <FeColorMatrix type="matrix" values={RED_COLOR_MATRIX} colorInterpolationFilters="sRGB" />
        </Filter>
      </Defs>
      <Image {...imageProps} filter={`url(#${filterId})`} />
    </>
  );
}
