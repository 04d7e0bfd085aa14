import { Rect } from 'react-native-svg';

import { useTheme } from '../../components/ThemeContext';
import { CANVAS_WIDTH } from './canvasLayout';

/** The hairline along the top of a canvas that follows another. */
export function CanvasDivider() {
  const { colors } = useTheme();
  return <Rect width={CANVAS_WIDTH} height={1} fill={colors.hairline} />;
}
