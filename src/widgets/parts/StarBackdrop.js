import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath } from '../../components/svg/paths';
import { useTheme } from '../../components/ThemeContext';
import { getBrightStars } from '../../content/stars';
import { CANVAS_WIDTH } from './canvasLayout';

const MAGNITUDE_LIMIT = 3.6;
const UNITS_PER_DEGREE = 1.8;

/** Faint decorative stars for the `background` of a WidgetCanvas that shows space. */
export const StarBackdrop = memo(function StarBackdrop({ height }) {
  const { convertColor } = useTheme();
  const path = getBrightStars(MAGNITUDE_LIMIT)
    .map(({ raJ2000, decJ2000, mag }) => ({
      x: CANVAS_WIDTH - raJ2000 * UNITS_PER_DEGREE,
      y: height / 2 - decJ2000 * UNITS_PER_DEGREE,
      radius: 0.95 - 0.14 * mag,
    }))
    .filter(({ x, y }) => x > 0 && y > 0 && y < height)
    .map((star) => createCirclePath(star, star.radius))
    .join('');
  return <Path d={path} fill={convertColor('#dde4f7')} fillOpacity={0.38} />;
});
