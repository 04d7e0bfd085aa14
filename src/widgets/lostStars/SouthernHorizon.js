import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { createStarProjector } from '../../components/starChart/chartStars';
import { StarField } from '../../components/starChart/StarField';
import { Glow } from '../../components/svg/Glow';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';
import { getStar } from '../../content/stars';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { createRectanglePath } from '../parts/shapes';
import { GREEK_TEMPLE_PATH, STONEHENGE_PATH } from '../parts/silhouettes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { listFieldStars } from './lostStarsModel';

const HEIGHT = 276;
const HORIZON_Y = 160;
const MONUMENT_PATHS = { stonehenge: STONEHENGE_PATH, parthenon: GREEK_TEMPLE_PATH };
const COLORS = {
  zenith: '#060a1c',
  midSky: '#111c4a',
  lowSky: '#33407e',
  airglow: '#c98d8a',
  turf: '#0a1712',
  stone: '#05070b',
};

const Backdrop = memo(function Backdrop() {
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop
        height={HORIZON_Y}
        colors={[palette.zenith, palette.midSky, palette.lowSky]}
      />
      <G transform={`translate(60 ${HORIZON_Y}) scale(2.6 1)`}>
        <Glow x={0} y={0} radius={70} fill={palette.airglow} opacity={0.7} />
      </G>
      <Path d={createRectanglePath(0, HORIZON_Y, CANVAS_WIDTH, HEIGHT)} fill={palette.stone} />
    </>
  );
});

/** The southern sky at the moment when the sighting's star culminates, with translucent ground. */
export function SouthernHorizon({ sighting, culmination: { jdTt, raDeg, decDeg } }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const palette = usePalette(COLORS);
  const { constellationId, hip, monumentId, latitudeDeg, topAltitudeDeg } = sighting;
  // The chart is centred on the south point, so the horizon projects to a straight line.
  const projection = createEquatorialProjection({
    width: CANVAS_WIDTH,
    height: 2 * HORIZON_Y,
    raDeg,
    decDeg: latitudeDeg - 90,
    fovDeg: 2 * topAltitudeDeg,
    jdTt,
  });
  const diurnalArc = sampleRange(-90, 90, 20, (hourAngleDeg) =>
    projection.projectEquatorial(raDeg + hourAngleDeg, decDeg),
  );
  const fieldStars = listFieldStars(hip).map(createStarProjector(projection, 0)).filter(Boolean);
  const { lines } = getConstellation(constellationId);
  const figureStars = listLineStars(lines)
    .filter((star) => star.mag < 3)
    .map((star) => ({ star, ...projection.projectStar(star) }));
  const figurePath = lines
    .map(({ hipA, hipB }) => createLinePath([hipA, hipB].map(getStar).map(projection.projectStar)))
    .join('');
  const starPoint = projection.projectEquatorial(raDeg, decDeg);

  return (
    <WidgetCanvas height={HEIGHT} label={t('picture')} background={<Backdrop />}>
      <StarField chartStars={fieldStars} scaleMagnitude={5.5} />
      <Path
        d={createLinePath(diurnalArc)}
        fill="none"
        stroke={palette.amber}
        strokeOpacity={0.55}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      <Path
        d={createRectanglePath(0, HORIZON_Y, CANVAS_WIDTH, HEIGHT)}
        fill={palette.turf}
        fillOpacity={0.6}
      />
      <Path d={figurePath} stroke={palette.amber} strokeOpacity={0.9} />
      <StarField chartStars={figureStars} scaleMagnitude={5.6} />
      <Path
        d={MONUMENT_PATHS[monumentId]}
        transform={`translate(10 ${HORIZON_Y + 0.5})`}
        fill={palette.stone}
      />
      <SvgLabel
        x={starPoint.x + 26}
        y={Math.min(starPoint.y - 10, HEIGHT - 30)}
        size={12}
        anchor="start"
        color="amber"
        hasHalo
      >
        {t(`figures.${constellationId}`)}
      </SvgLabel>
      <SvgLabel x={10} y={HORIZON_Y + 12} size={10} anchor="start">
        {t(`places.${monumentId}`)}
      </SvgLabel>
      <SvgLabel x={10} y={HEIGHT - 12} size={10} anchor="start">
        {t('hiddenSky')}
      </SvgLabel>
    </WidgetCanvas>
  );
}
