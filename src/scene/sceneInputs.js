import { selectLayers, selectViewedPlace } from '../store/selectors';
import { memoizeLastCall } from './memoizeLastCall';

/**
 * Creates the selector of everything that the scene draws. Its fields keep their identity while
 * their sources do, so a shallow comparison tells whether a store change needs a frame.
 */
export function createSceneInputSelector({ fixedSky, ...displayOptions }) {
  const mergeLayers = memoizeLastCall((settings, layerOverrides) => ({
    ...selectLayers({ settings, layerOverrides }),
    ...fixedSky?.layers,
  }));
  const listEmphasizedIds = memoizeLastCall((selectedObjectId, highlightIds) =>
    selectedObjectId ? [selectedObjectId, ...highlightIds] : highlightIds,
  );

  return (state) => ({
    jdUt: fixedSky?.jdUt ?? state.jdUt,
    place: fixedSky?.place ?? selectViewedPlace(state),
    viewpointId: fixedSky?.viewpointId ?? state.viewpointId,
    sightLine: fixedSky ? null : state.sightLine,
    layers: mergeLayers(state.settings, state.layerOverrides),
    magLimit: state.settings.magLimit,
    isRed: state.settings.redMode,
    selectedObjectId: state.selectedObjectId,
    isFollowing: state.isFollowing,
    emphasizedIds: listEmphasizedIds(state.selectedObjectId, state.highlightIds),
    markers: state.markers,
    userConstellations: state.userConstellations,
    ...displayOptions,
  });
}
