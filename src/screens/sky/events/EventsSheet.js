import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { formatSeasonName } from '../../../content/horizonMarkers';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppStoreApi } from '../../../store/StoreContext';
import { formatBearing } from '../../../utils/formatDirection';
import { formatEventTime, formatDayMonth, formatYear } from '../../../utils/formatTime';
import { getLocalDateTime } from '../../../utils/localTime';
import { EventTiles } from './EventTiles';
import { HorizonPanorama } from './HorizonPanorama';
import { MarkerControls } from './MarkerControls';
import { getMarkerGroups } from './markerGroups';
import {
  createSeasonEventPreset,
  isFacingAwayFromMonument,
  listSeasonEvents,
} from './seasonEvents';

const GREGORIAN_JUNE_SOLSTICE = { month: 6, day: 21, toleranceDays: 2 };

function hasCalendarDrift(solsticeJdUt, place) {
  const { month, day } = getLocalDateTime(solsticeJdUt, place);
  return (
    month !== GREGORIAN_JUNE_SOLSTICE.month ||
    Math.abs(day - GREGORIAN_JUNE_SOLSTICE.day) > GREGORIAN_JUNE_SOLSTICE.toleranceDays
  );
}

/**
 * `context` is { place, jdUt, nowJdUt }, and `event` is 'rise' or 'set'. A tile calls
 * `onAim(azimuthDeg)`, which must close the sheet, before it turns the camera.
 */
export function EventsSheet({ context, event, onEventChange, onAim, onClose }) {
  const { t } = useTranslation('events');
  const store = useAppStoreApi();
  const { navigateToSkyView } = useAppNavigation();
  const { place, jdUt } = context;
  const seasonEvents = useMemo(() => listSeasonEvents(event, place, jdUt), [event, place, jdUt]);
  const solsticeJdUt = seasonEvents.find(({ season }) => season === 'juneSolstice').jdUt;

  function showSeasonEvent(seasonEvent) {
    const { markers, showNotice } = store.getState();
    const markerGroups = getMarkerGroups(markers);
    const preset = createSeasonEventPreset(seasonEvent, { ...context, markerGroups });
    onAim(seasonEvent.azimuthDeg);
    navigateToSkyView(preset);
    if (seasonEvent.outcome !== 'found') {
      showNotice(t(`notices.${seasonEvent.outcome}`), 'warning');
    } else if (isFacingAwayFromMonument(preset)) {
      showNotice(t('notices.monumentBehind'), 'warning');
    }
  }

  function createTile(seasonEvent) {
    const { season, outcome, azimuthDeg } = seasonEvent;
    const date = formatDayMonth(seasonEvent.jdUt, place, 'short');
    const tile = {
      title: formatSeasonName(season, place),
      onPress: () => showSeasonEvent(seasonEvent),
    };
    if (outcome !== 'found') return { ...tile, details: [date, t(`outcomes.${outcome}`)] };
    return {
      ...tile,
      details: [
        `${date} · ${formatEventTime(seasonEvent.jdUt, place)}`,
        formatBearing(azimuthDeg, 1),
      ],
    };
  }

  const header = (
    <>
      <AppText role="heading" variant="title">
        {t('title')}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {t('context', { year: formatYear(getLocalDateTime(jdUt, place).year), place: place.name })}
      </AppText>
    </>
  );

  return (
    <Sheet isVisible isBackdropClear header={header} onClose={onClose}>
      <HorizonPanorama seasonEvents={seasonEvents} event={event} place={place} />
      <SegmentedControl
        label={t('eventLabel')}
        options={['rise', 'set'].map((value) => ({ value, label: t(`events.${value}`) }))}
        value={event}
        onValueChange={onEventChange}
      />
      <EventTiles tiles={seasonEvents.map(createTile)} />
      {hasCalendarDrift(solsticeJdUt, place) && (
        <AppText variant="caption" color="textSecondary">
          {t('calendarDrift', { date: formatDayMonth(solsticeJdUt, place) })}
        </AppText>
      )}
      <MarkerControls context={context} event={event} onAim={onAim} />
    </Sheet>
  );
}
