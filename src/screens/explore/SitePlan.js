import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useStyles, useTheme } from '../../components/ThemeContext';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { listFootprints } from '../../content/monuments/footprints';
import { formatCompassPoint } from '../../utils/formatSky';
import { createSitePlan, PLAN_SIZE } from './sitePlanModel';

const LAYER_COLORS = {
  water: { fill: '#2f6c9c59', outline: '#4b8fc466', line: '#2f6c9c59' },
  earthwork: { fill: '#8fb0e814', outline: '#8fb0e84d', line: '#8fb0e829' },
  structure: { fill: '#e8dfcc4d', outline: '#e8dfcc', line: '#c4bdaf' },
};
const MARGIN = 14;

/** The monument from above, with a numbered ray from each alignment's viewpoint. */
export function SitePlan({ site }) {
  const { t } = useTranslation('explore', { keyPrefix: 'plan' });
  const { colors, fonts, convertColor } = useTheme();
  const styles = useStyles(createStyles);
  const { layers, rays, scaleBar } = useMemo(
    () => createSitePlan(site, listFootprints(getMonumentLayout(site.id))),
    [site],
  );
  const textProps = { fontFamily: fonts.medium, fontSize: 11, fill: colors.textSecondary };
  const baselineY = PLAN_SIZE.height - MARGIN;

  return (
    <View accessible role="img" aria-label={t('label', { name: site.name })} style={styles.plan}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PLAN_SIZE.width} ${PLAN_SIZE.height}`}>
        {layers.map(({ key, kind, path, strokeWidth }) => (
          <Path
            key={key}
            d={path}
            fill={strokeWidth ? 'none' : convertColor(LAYER_COLORS[kind].fill)}
            stroke={convertColor(LAYER_COLORS[kind][strokeWidth ? 'line' : 'outline'])}
            strokeWidth={strokeWidth ?? 0.7}
            strokeLinejoin="round"
          />
        ))}
        {rays.map(({ id, start: [startX, startY], end: [endX, endY] }, index) => (
          <G key={id}>
            <Line
              x1={startX}
              y1={startY}
              x2={endX}
              y2={endY}
              stroke={colors.amber}
              strokeWidth={1.2}
              strokeDasharray="5 3"
            />
            <Circle cx={startX} cy={startY} r={2.5} fill={colors.amber} />
            <Circle cx={endX} cy={endY} r={9.5} fill={colors.card} stroke={colors.amber} />
            <Text {...textProps} x={endX} y={endY + 4} fill={colors.amber} textAnchor="middle">
              {String(index + 1)}
            </Text>
          </G>
        ))}
        <Path d={`M${MARGIN + 5} ${MARGIN}l5 14l-5 -3l-5 3Z`} fill={colors.textSecondary} />
        <Text {...textProps} x={MARGIN + 5} y={MARGIN + 27} textAnchor="middle">
          {formatCompassPoint(0)}
        </Text>
        <Path
          d={`M${MARGIN} ${baselineY - 4}v4h${scaleBar.width}v-4`}
          fill="none"
          stroke={colors.textSecondary}
        />
        <Text {...textProps} x={MARGIN} y={baselineY - 8}>
          {t('scale', { length: scaleBar.lengthM })}
        </Text>
      </Svg>
    </View>
  );
}

const createStyles = ({ convertColor }) => ({
  plan: {
    aspectRatio: PLAN_SIZE.width / PLAN_SIZE.height,
    backgroundColor: convertColor('#0b1024'),
  },
});
