import { Defs, Image, Mask, Rect } from 'react-native-svg';

import { useTheme } from '../ThemeContext';
import { useSvgId } from './useSvgId';

/**
 * A bitmap inside an Svg. Takes the props of the SVG Image. In red mode the bitmap is the luminance
 * mask of a red rectangle on black. A colour filter would not do: iOS applies it in linear RGB,
 * which gives pink, and Android misplaces its region under nested transforms.
 */
export function ThemedSvgImage({ x = 0, y = 0, width, height, ...imageProps }) {
  const { isRed, convertColor } = useTheme();
  const maskId = useSvgId('red');
  const frame = { x, y, width, height };
  const image = <Image {...frame} {...imageProps} />;
  if (!isRed) return image;

  return (
    <>
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...frame}>
          {image}
        </Mask>
      </Defs>
      <Rect {...frame} fill="#000000" />
      <Rect {...frame} fill={convertColor('#ffffff')} mask={`url(#${maskId})`} />
    </>
  );
}
