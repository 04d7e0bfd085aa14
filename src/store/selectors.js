export const selectJdUt = (state) => state.jdUt;
export const selectIsPro = (state) => state.entitlement.pro;
export const selectViewedPlace = (state) => state.visitedPlace ?? state.settings.place;

/** The `endJdUt` of the running time transition, or `jdUt` if there is none. */
export const selectTargetJdUt = (state) => state.timeTransition?.endJdUt ?? state.jdUt;

/** Returns a new object on each call: in a component, wrap it in zustand's `useShallow`. */
export const selectLayers = (state) => ({ ...state.settings.layers, ...state.layerOverrides });

/** South is up on a star chart for a user who faces the equator from the southern hemisphere. */
export const selectChartRotationDeg = (state) => (state.settings.place.lat < 0 ? 180 : 0);
