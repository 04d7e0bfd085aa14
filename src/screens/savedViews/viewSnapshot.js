import { getSkyObject } from '../../content/skyObjects';
import { selectLayers, selectTargetJdUt, selectViewedPlace } from '../../store/selectors';

/** Returns the fields of a saved view that describe the sky of `state` through the live `camera`. */
export function captureView(state, camera) {
  return {
    jd: selectTargetJdUt(state),
    place: selectViewedPlace(state),
    ...camera,
    viewpointId: state.viewpointId,
    layers: selectLayers(state),
    markers: state.markers,
    highlight: state.highlightIds,
    selectedObjectId: state.selectedObjectId,
  };
}

/** The inverse of captureView. It omits object ids that the catalogues no longer have. */
export function createViewPreset(view) {
  const isKnownObject = (objectId) => objectId !== null && getSkyObject(objectId) !== undefined;
  return {
    ...view,
    placeId: view.place.source === 'site' ? view.place.id : undefined,
    highlight: view.highlight.filter(isKnownObject),
    selectedObjectId: isKnownObject(view.selectedObjectId) ? view.selectedObjectId : null,
  };
}
