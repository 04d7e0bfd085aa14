import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { createImageProps } from '../../components/accessibility';
import { useStyles, useTheme } from '../../components/ThemeContext';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { listFootprints } from '../../content/monuments/footprints';
import { formatCompassPoint } from '../../utils/formatSky';
import { PLAN_SIZE, createSitePlan } from './sitePlanModel';

const LAYER_COLORS = {
  water: { fill: '#2f6c9c59', outline: '#4b8fc466', line: '#2f6c9c59' },
  earthwork: { fill: '#8fb0e814', outline: '#8fb0e84d', line: '#8fb0e829' },
  structure: { fill: '#e8dfcc4d', outline: '#e8dfcc', line: '#c4bdaf' },
};
const BACKGROUND_COLOR = '#0b1024';
const MARGIN = 14;
const LEGEND_HEIGHT = 26;
const TOTAL_HEIGHT = PLAN_SIZE.height + LEGEND_HEIGHT;
const BASELINE_Y = TOTAL_HEIGHT - 10;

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

  return (
    <View {...createImageProps(t('label', { name: site.name }))} style={styles.plan}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PLAN_SIZE.width} ${TOTAL_HEIGHT}`}>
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
        <Rect
          y={PLAN_SIZE.height}
          width={PLAN_SIZE.width}
          height={LEGEND_HEIGHT}
          fill={convertColor(BACKGROUND_COLOR)}
        />
        <Path
          d={`M${MARGIN} ${BASELINE_Y - 6}v5h${scaleBar.width}v-5`}
          fill="none"
          stroke={colors.textSecondary}
        />
        <Text {...textProps} x={MARGIN + scaleBar.width + 6} y={BASELINE_Y}>
          {t('scale', { length: scaleBar.lengthM })}
        </Text>
        <Text {...textProps} x={PLAN_SIZE.width - MARGIN - 15} y={BASELINE_Y} textAnchor="end">
          {formatCompassPoint(0)}
        </Text>
        <Path
          d={`M${PLAN_SIZE.width - MARGIN} ${BASELINE_Y + 1}l-5 -3l-5 3l5 -13Z`}
          fill={colors.textSecondary}
        />
      </Svg>
    </View>
  );
}

const createStyles = ({ convertColor }) => ({
  plan: {
    aspectRatio: PLAN_SIZE.width / TOTAL_HEIGHT,
    backgroundColor: convertColor(BACKGROUND_COLOR),
  },
});
