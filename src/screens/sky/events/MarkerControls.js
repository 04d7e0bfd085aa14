import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAYS_PER_JULIAN_YEAR } from '../../../astronomy';
import { ToggleRow } from '../../../components/ToggleRow';
import {
  createHorizonMarkers,
  formatAzimuthShift,
  formatSeasonName,
  parseMarkerId,
} from '../../../content/horizonMarkers';
import { selectLayers } from '../../../store/selectors';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { formatCompassPoint, formatDegrees } from '../../../utils/formatSky';
import { EventTiles } from './EventTiles';
import { getMarkerGroups, listMarkerIds, setMarkerGroup } from './markerGroups';
import { createMarkerView } from './seasonEvents';

// In less time the solstice sunrise at middle latitudes moves by under 0.1°, the labels' precision.
const MIN_COMPARISON_DAYS = 400 * DAYS_PER_JULIAN_YEAR;

const GROUP_ICONS = { sun: 'sunny-outline', moon: 'moon-outline', today: 'swap-horizontal' };

/** Switches for the horizon markers. Their tiles turn the camera to the markers of `event`. */
export function MarkerControls({ context, event, onAim }) {
  const { t } = useTranslation('events');
  const { setMarkers, setViewpoint, requestCamera, requestSightLine, setLayerVisibility } =
    useAppStoreApi().getState();
  const markers = useAppStore((state) => state.markers);
  const hasSunPath = useAppStore((state) => selectLayers(state).sunPath);
  const groups = getMarkerGroups(markers);
  const allMarkers = useMemo(
    () => createHorizonMarkers(listMarkerIds({ sun: true, moon: true }), context),
    [context],
  );
  const availableGroups = {
    ...getMarkerGroups(allMarkers),
    today: context.nowJdUt - context.jdUt > MIN_COMPARISON_DAYS,
  };

  function faceMarkers(targetMarkers) {
    const { viewpointId, sightLine, ...camera } = createMarkerView(targetMarkers, context);
    onAim(camera.azDeg);
    if (viewpointId) setViewpoint(viewpointId);
    if (sightLine) requestSightLine(sightLine);
    requestCamera(camera);
  }

  function createTile(marker) {
    const { track } = parseMarkerId(marker.id);
    const title =
      marker.kind === 'sun' ? formatSeasonName(track, context.place) : t(`moonLimits.${track}`);
    const azimuth = formatDegrees(marker.azimuthDeg, 1);
    const todayMarker = markers.find(({ id }) => id === `${marker.id}:today`);
    if (!todayMarker) {
      const details = [
        t(`bearing.${event}`, { direction: formatCompassPoint(marker.azimuthDeg), azimuth }),
      ];
      return { title, details, onPress: () => faceMarkers([marker]) };
    }
    const details = [
      t('today.comparison', { then: azimuth, today: formatDegrees(todayMarker.azimuthDeg, 1) }),
      t('today.shift', { shift: formatAzimuthShift(marker.azimuthDeg, todayMarker.azimuthDeg) }),
    ];
    return { title, details, onPress: () => faceMarkers([marker, todayMarker]) };
  }

  const createTiles = (kind) =>
    allMarkers
      .filter((marker) => marker.kind === kind && parseMarkerId(marker.id).event === event)
      .filter((marker) => markers.some(({ id }) => id === marker.id))
      .map(createTile);

  const getToggleProps = (groupName) => ({
    icon: GROUP_ICONS[groupName],
    title: t(`${groupName}.title`),
    subtitle: t(`${groupName}.${availableGroups[groupName] ? 'subtitle' : 'unavailable'}`),
    value: groups[groupName],
    disabled: !availableGroups[groupName] && !groups[groupName],
    onValueChange(isEnabled) {
      const markerIds = listMarkerIds(setMarkerGroup(groups, groupName, isEnabled));
      setMarkers(createHorizonMarkers(markerIds, context));
    },
  });

  return (
    <View>
      <ToggleRow {...getToggleProps('sun')} />
      <ToggleRow {...getToggleProps('today')} />
      {groups.today && <EventTiles tiles={createTiles('sun')} />}
      <ToggleRow {...getToggleProps('moon')} />
      <EventTiles tiles={createTiles('moon')} />
      <ToggleRow
        icon="analytics-outline"
        title={t('sunPath.title')}
        subtitle={t('sunPath.subtitle')}
        value={hasSunPath}
        onValueChange={(isVisible) => setLayerVisibility('sunPath', isVisible)}
      />
    </View>
  );
}
