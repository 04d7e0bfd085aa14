import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSignedDegrees } from '../../astronomy';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountJdUt } from '../../components/useMountTime';
import { formatSeasonName } from '../../content/horizonMarkers';
import { formatClockTime, formatDayMonth } from '../../utils/formatTime';
import { findDetent } from '../parts/detents';
import { DragSurface } from '../parts/DragSurface';
import { Headline } from '../parts/Headline';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { DaylightPlot } from './DaylightPlot';
import { findHourAngleAtPoint } from './domeGeometry';
import { computeSunState, createSolarDay, createSolarYear } from './solarDay';
import { SunDome } from './SunDome';
import { DayReadouts, PositionReadouts } from './SunReadouts';

const HOUR_ANGLE_OPTIONS = { minimum: -180, maximum: 180, unitsPerSecond: 30, isCyclic: true };
const MORNING_HOUR_ANGLE_DEG = -30;
const NOON_SNAP_RADIUS_DEG = 2.5;
const ADJUST_STEP_DEG = 7.5;

/** The present time by day. At night there is no shadow to show, so it is mid-morning instead. */
function computeInitialHourAngle(solarDay, nowJdUt) {
  const hourAngleDeg = normalizeSignedDegrees(360 * (nowJdUt - solarDay.noonJdUt));
  return computeSunState(solarDay, hourAngleDeg).isUp ? hourAngleDeg : MORNING_HOUR_ANGLE_DEG;
}

function getDayKind({ sunrise, sunset, dayLengthHours }) {
  if (sunrise || sunset) return 'regular';
  return dayLengthHours > 0 ? 'midnightSun' : 'polarNight';
}

/** The Sun's day and year at `place`. `onOpenSky(jdUt)` receives the chosen moment. */
export function SunExplorer({ place, onOpenSky }) {
  const { t } = useTranslation('beginner');
  const mountJdUt = useMountJdUt();
  const solarYear = useMemo(() => createSolarYear(mountJdUt, place), [mountJdUt, place]);
  const [dayIndex, setDayIndex] = useState(solarYear.todayIndex);
  const solarDay = useMemo(() => createSolarDay(solarYear, dayIndex), [solarYear, dayIndex]);
  const hourAngle = useWidgetValue({
    ...HOUR_ANGLE_OPTIONS,
    initialValue: computeInitialHourAngle(solarDay, mountJdUt),
  });

  const sun = computeSunState(solarDay, hourAngle.value);
  const season = findDetent(solarYear.seasons, dayIndex, 0);
  const timeText = formatClockTime(sun.jdUt, place);
  const dateText = formatDayMonth(solarDay.noonJdUt, place);
  useChangeHaptic(season?.id);
  useChangeHaptic(sun.isUp);

  function dragSun(point) {
    const hourAngleDeg = findHourAngleAtPoint(point, solarDay.declinationDeg, place.lat);
    hourAngle.setValue(Math.abs(hourAngleDeg) < NOON_SNAP_RADIUS_DEG ? 0 : hourAngleDeg);
  }

  return (
    <>
      <WidgetCard>
        <DragSurface
          testID="sun-day"
          label={t('sun.dayLabel')}
          valueText={timeText}
          onDragStart={dragSun}
          onDrag={dragSun}
          onAdjust={(direction) =>
            hourAngle.setValue((value) => value + direction * ADJUST_STEP_DEG)
          }
        >
          <SunDome
            latitudeDeg={place.lat}
            declinationDeg={solarDay.declinationDeg}
            obliquityDeg={solarYear.obliquityDeg}
            hourAngleDeg={hourAngle.value}
            sun={sun}
          />
        </DragSurface>
        <DaylightPlot
          solarYear={solarYear}
          dayIndex={dayIndex}
          dayLengthHours={solarDay.dayLengthHours}
          dateText={dateText}
          onDayChange={setDayIndex}
        />
        <WidgetPanel>
          <Headline
            value={dateText}
            caption={season ? `${timeText} · ${formatSeasonName(season.id, place)}` : timeText}
            testID="widget-headline"
          >
            <PlayButton isPlaying={hourAngle.isPlaying} onPress={hourAngle.togglePlayback} />
          </Headline>
          <DayReadouts solarDay={solarDay} place={place} />
          <PositionReadouts sunrise={solarDay.sunrise} sun={sun} />
        </WidgetPanel>
      </WidgetCard>
      <AppText color="textSecondary">{t(`sun.explanations.${getDayKind(solarDay)}`)}</AppText>
      <Button icon="telescope" label={t('skyLink')} onPress={() => onOpenSky(sun.jdUt)} />
    </>
  );
}
