import { memo } from 'react';

import { StarChart } from '../../components/StarChart';
import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { NORMAL_THEME } from '../../components/theme';
import { useCardWidth } from '../../components/useCardWidth';
import { getSkyObject } from '../../content/skyObjects';
import { selectChartRotationDeg } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { MeteorTrails } from './MeteorTrails';

const HEIGHT = 136;
const FOV_DEG = 36;
const MAGNITUDE_LIMIT = 4.8;
// In the format of MeteorTrails. A weak shower draws only the first few.
// prettier-ignore
const METEORS = [
  [162, 62, 138, 1.5], [338, 52, 118, 1.3], [28, 44, 96, 1.1], [207, 58, 112, 1.1],
  [118, 26, 58, 0.9], [8, 96, 150, 1], [296, 26, 60, 0.9], [186, 104, 152, 0.9],
  [66, 24, 56, 0.8], [240, 30, 62, 0.8],
];

/** The stars around the radiant of the sky object `showerId`. A higher ZHR draws more meteors. */
export const RadiantChart = memo(function RadiantChart({ showerId }) {
  const width = useCardWidth();
  const rotationDeg = useAppStore(selectChartRotationDeg);
  const { name, record } = getSkyObject(showerId);
  const radiant = { x: width / 2, y: HEIGHT / 2 };
  const projection = createEquatorialProjection({
    width,
    height: HEIGHT,
    raDeg: record.radiantRa,
    decDeg: record.radiantDec,
    fovDeg: FOV_DEG,
    rotationDeg,
  });
  const marker = {
    point: radiant,
    ringRadius: 8,
    color: NORMAL_THEME.colors.amber,
    label: name,
    labelColor: 'amber',
  };

  return (
    <StarChart
      projection={projection}
      magnitudeLimit={MAGNITUDE_LIMIT}
      markers={[marker]}
      hasMilkyWay={false}
    >
      <MeteorTrails
        radiant={radiant}
        meteors={METEORS.slice(0, Math.ceil(Math.sqrt(record.zhr)))}
      />
    </StarChart>
  );
});
