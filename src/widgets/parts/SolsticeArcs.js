import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createLinePath } from '../../components/svg/paths';
import { useTheme } from '../../components/ThemeContext';
import { projectDailyArc } from './domeProjection';

export const SolsticeArcs = memo(function SolsticeArcs({ view, latitudeDeg, tiltDeg }) {
  const { colors } = useTheme();
  const path = [-tiltDeg, tiltDeg]
    .map((declinationDeg) => projectDailyArc(view, declinationDeg, latitudeDeg).points)
    .map(createLinePath)
    .join('');
  return (
    <Path d={path} fill="none" stroke={colors.text} strokeOpacity={0.45} strokeDasharray="2 3" />
  );
});
