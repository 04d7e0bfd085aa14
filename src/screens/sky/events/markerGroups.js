import { listExtremeMarkerIds } from '../../../content/horizonMarkers';
import { selectTargetJdUt, selectViewedPlace } from '../../../store/selectors';

/** Returns the place and times for which markers and events are computed, from the store state. */
export function getMarkerContext(state) {
  return {
    place: selectViewedPlace(state),
    jdUt: selectTargetJdUt(state),
    nowJdUt: state.getNowJdUt(),
  };
}

/** Returns { sun, moon, today }: whether `markers` has any of each kind. */
export function getMarkerGroups(markers) {
  const hasKind = (kind) => markers.some((marker) => marker.kind === kind);
  return { sun: hasKind('sun'), moon: hasKind('moon'), today: hasKind('today') };
}

/** Today's markers accompany another group, so enabling them alone also enables the Sun's. */
export function setMarkerGroup(groups, groupName, isEnabled) {
  const needsSun = groupName === 'today' && isEnabled && !groups.moon;
  return { ...groups, ...(needsSun && { sun: true }), [groupName]: isEnabled };
}

export function listMarkerIds(groups) {
  const markerIds = ['sun', 'moon'].filter((body) => groups[body]).flatMap(listExtremeMarkerIds);
  return groups.today ? [...markerIds, ...markerIds.map((id) => `${id}:today`)] : markerIds;
}
