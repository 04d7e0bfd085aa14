import { getPlaceSite, getSitePlace, resolveStoredPlace } from '../content/sites';
import { isPlaceLocked, isSkyLocked } from './accessPolicy';
import { getDefaultCamera } from './defaultCamera';
import { selectTargetJdUt, selectViewedPlace } from './selectors';

const EMPTY_ANNOTATIONS = {
  selectedObjectId: null,
  isFollowing: false,
  highlightIds: [],
  markers: [],
  layerOverrides: {},
  sightLine: null,
};

const SUSPENDED_FIELD_NAMES = [
  ...Object.keys(EMPTY_ANNOTATIONS),
  'visitedPlace',
  'viewpointId',
  'camera',
  'isLive',
  'playback',
];

/** The place of a sky preset: its site, its own place, or else `homePlace`. */
export function getPresetPlace(preset, homePlace) {
  return preset.placeId
    ? getSitePlace(preset.placeId)
    : resolveStoredPlace(preset.place ?? homePlace);
}

function isSamePlace(place, otherPlace) {
  return ['id', 'name', 'lat', 'lon'].every((field) => place[field] === otherPlace?.[field]);
}

/** Where the sky is seen from, in which direction, and what is marked in it. */
export function createSkyViewSlice({ set, get }) {
  function createPlaceState(place, viewpointId) {
    const site = getPlaceSite(place);
    return {
      visitedPlace: isSamePlace(place, get().settings.place) ? null : place,
      viewpointId: site ? (viewpointId ?? site.viewpoints[0].id) : null,
    };
  }

  /** Ends any animation of the time, and applies the range of the place that is now viewed. */
  function limitTimeForPlace() {
    const state = get();
    if (state.isLive) state.returnToNow({ isAnimated: false });
    else state.openEventTime(selectTargetJdUt(state), { isAnimated: false });
  }

  return {
    ...EMPTY_ANNOTATIONS,
    visitedPlace: null,
    viewpointId: null,
    camera: getDefaultCamera(null),
    cameraRequest: null,
    /** The Sky tab's state while a stack screen shows another sky, or null. */
    suspendedSkyView: null,

    saveCamera: (camera) => set({ camera }),
    selectObject: (selectedObjectId) => set({ selectedObjectId, isFollowing: false }),
    setFollowing: (isFollowing) => set({ isFollowing }),
    setMarkers: (markers) => set({ markers }),
    overrideLayer: (layerName, isVisible) =>
      set({ layerOverrides: { ...get().layerOverrides, [layerName]: isVisible } }),
    setViewpoint: (viewpointId) => set({ viewpointId, sightLine: null }),

    /** Asks the scene to change the viewpoint if a surface hides this apparent direction. */
    requestSightLine: ({ azDeg, altDeg }) => set({ sightLine: { azDeg, altDeg } }),

    /** Asks the scene's camera controller to move. Omitted fields keep their saved values. */
    requestCamera(target, { isAnimated = true, durationMs } = {}) {
      const savedCamera = get().camera;
      const camera = {
        azDeg: target.azDeg ?? savedCamera.azDeg,
        altDeg: target.altDeg ?? savedCamera.altDeg,
        fovDeg: target.fovDeg ?? savedCamera.fovDeg,
      };
      set({ camera, cameraRequest: { ...camera, isAnimated, durationMs } });
    },

    /**
     * Returns false, and changes nothing, if the preset's place or time is locked. `durationMs`
     * replaces the default durations of the animation of time and camera.
     */
    applySkyPreset(preset, { isAnimated = false, durationMs } = {}) {
      const state = get();
      const place = getPresetPlace(preset, state.settings.place);
      if (isSkyLocked(preset.jd, place, state.entitlement)) return false;

      const options = {
        isAnimated: isAnimated && isSamePlace(place, selectViewedPlace(state)),
        durationMs,
      };
      set({
        ...createPlaceState(place, preset.viewpointId),
        selectedObjectId: preset.selectedObjectId ?? null,
        isFollowing: false,
        highlightIds: preset.highlight ?? [],
        markers: preset.markers ?? [],
        layerOverrides: preset.layers ?? {},
        sightLine: preset.sightLine ?? null,
      });
      state.openEventTime(preset.jd, options);
      state.requestCamera(preset, options);
      return true;
    },

    /** Shows the same instant from `place`. The home place is unchanged. */
    visitPlace(place) {
      const state = get();
      if (isPlaceLocked(place, state.entitlement)) return;
      set({ ...EMPTY_ANNOTATIONS, ...createPlaceState(place) });
      state.requestCamera(getDefaultCamera(place), { isAnimated: false });
      limitTimeForPlace();
    },

    returnHome: () => get().visitPlace(get().settings.place),

    /** Saves the Sky tab's state for resumeSkyView. Until then, further calls change nothing. */
    suspendSkyView() {
      const state = get();
      if (state.suspendedSkyView) return;
      const fields = Object.fromEntries(SUSPENDED_FIELD_NAMES.map((name) => [name, state[name]]));
      set({ suspendedSkyView: { ...fields, jdUt: selectTargetJdUt(state) } });
    },

    resumeSkyView() {
      const { suspendedSkyView, requestCamera } = get();
      if (!suspendedSkyView) return;
      set({ ...suspendedSkyView, timeTransition: null, suspendedSkyView: null });
      requestCamera(suspendedSkyView.camera, { isAnimated: false });
      limitTimeForPlace();
    },

    /** The home sky at the present time: the state at launch and after an error. */
    resetSkyView() {
      set({ suspendedSkyView: null });
      get().returnToNow({ isAnimated: false });
      if (get().settings.place) get().returnHome();
    },
  };
}
