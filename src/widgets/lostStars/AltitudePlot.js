import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { GradientPath } from '../../components/svg/GradientPath';
import { createLinePath, createPolygonPath, formatPoint } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatYear } from '../../utils/formatTime';
import { sampleRange } from '../../utils/ranges';
import { CanvasDivider } from '../parts/CanvasDivider';
import { createPlotProjection } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { YEAR_RANGE, computeCulmination } from './lostStarsModel';

const HEIGHT = 76;
const FRAME = { x: 18, y: 26, width: 284, height: 40 };
const YEAR_DOMAIN = [YEAR_RANGE.minimum, YEAR_RANGE.maximum];

export const convertXToYear = (x) =>
  YEAR_RANGE.minimum + ((YEAR_RANGE.maximum - YEAR_RANGE.minimum) * (x - FRAME.x)) / FRAME.width;

const createProjection = ({ altitudeRangeDeg }) =>
  createPlotProjection({ frame: FRAME, xDomain: YEAR_DOMAIN, yDomain: altitudeRangeDeg });

function AltitudeCurve({ sighting }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const { amber, constellation, text } = useTheme().colors;
  const projectPoint = createProjection(sighting);
  const curve = sampleRange(...YEAR_DOMAIN, 90, (year) =>
    projectPoint({ x: year, y: computeCulmination(sighting, year).altitudeDeg }),
  );
  const [start, end] = YEAR_DOMAIN.map((year) => projectPoint({ x: year, y: 0 }));
  const createAreaPath = (limitY) =>
    createPolygonPath([start, ...curve.map(({ x, y }) => ({ x, y: limitY(y, start.y) })), end]);

  return (
    <>
      <CanvasDivider />
      <GradientPath d={createAreaPath(Math.min)} colors={[amber, amber]} opacities={[0.75, 0.3]} />
      <Path d={createAreaPath(Math.max)} fill={constellation} fillOpacity={0.14} />
      <Path d={createLinePath([start, end])} stroke={constellation} strokeWidth={0.7} />
      <Path d={createLinePath(curve)} fill="none" stroke={text} strokeWidth={1.2} />
      <SvgLabel x={12} y={13} size={10} anchor="start" color="amber">
        {t('plotTitle')}
      </SvgLabel>
      <SvgLabel x={308} y={13} size={10} anchor="end">
        {t('plotRange', {
          first: formatYear(YEAR_RANGE.minimum),
          last: formatYear(YEAR_RANGE.maximum),
        })}
      </SvgLabel>
    </>
  );
}

const PlotHandle = memo(function PlotHandle() {
  const { colors } = useTheme();
  return (
    <>
      <DragHandle x={0} y={0} radius={8} />
      <Circle r={3.5} fill={colors.text} />
    </>
  );
});

/** The culmination altitude of the sighting's star over YEAR_RANGE, with a handle at `year`. */
export function AltitudePlot({ sighting, year, altitudeDeg }) {
  const point = createProjection(sighting)({ x: year, y: altitudeDeg });
  return (
    <WidgetCanvas height={HEIGHT} background={<AltitudeCurve sighting={sighting} />}>
      <G transform={`translate(${formatPoint(point)})`}>
        <PlotHandle />
      </G>
    </WidgetCanvas>
  );
}
