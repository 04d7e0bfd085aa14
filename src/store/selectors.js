export const selectJdUt = (state) => state.jdUt;
export const selectIsPro = (state) => state.entitlement.pro;
export const selectViewedPlace = (state) => state.visitedPlace ?? state.settings.place;

/** The time at which the sky will rest: the end of the running transition, if there is one. */
export const selectTargetJdUt = (state) => state.timeTransition?.endJdUt ?? state.jdUt;

/** Returns a new object on each call: in a component, wrap it in zustand's `useShallow`. */
export const selectLayers = (state) => ({ ...state.settings.layers, ...state.layerOverrides });

/** South is up on a star chart for a user who faces the equator from the southern hemisphere. */
export const selectChartRotationDeg = (state) => (state.settings.place.lat < 0 ? 180 : 0);
