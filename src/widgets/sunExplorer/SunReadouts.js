import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBearing } from '../../utils/formatDirection';
import { formatDegrees, formatNumber } from '../../utils/formatSky';
import { formatEventTime } from '../../utils/formatTime';
import { formatDayLength } from '../parts/formatDayLength';
import { Readouts } from '../parts/Readouts';

const MAX_STATED_SHADOW_RATIO = 50;

export const DayReadouts = memo(function DayReadouts({ solarDay, place }) {
  const { t } = useTranslation('beginner');
  const formatEvent = (event) => (event ? formatEventTime(event.jdUt, place) : t('sun.none'));
  return (
    <Readouts
      items={[
        { label: t('sun.sunrise'), value: formatEvent(solarDay.sunrise) },
        { label: t('sun.sunset'), value: formatEvent(solarDay.sunset) },
        { label: t('sun.dayLength'), value: formatDayLength(solarDay.dayLengthHours) },
      ]}
    />
  );
});

export function PositionReadouts({ sunrise, sun }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'sun' });
  const risePoint = sunrise ? formatBearing(sunrise.azimuthDeg) : t('none');
  const altitude = sun.isUp ? formatDegrees(sun.altitudeDeg) : t('belowHorizon');

  function formatShadow() {
    if (!sun.isUp) return t('none');
    if (sun.shadowRatio > MAX_STATED_SHADOW_RATIO) return t('longShadow');
    return t('shadowRatio', { ratio: formatNumber(sun.shadowRatio, 1) });
  }

  return (
    <Readouts
      items={[
        { label: t('risePoint'), value: risePoint },
        { label: t('altitude'), value: altitude },
        { label: t('shadow'), value: formatShadow() },
      ]}
    />
  );
}
