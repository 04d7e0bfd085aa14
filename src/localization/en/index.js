// Each export is one i18next namespace.
export { common } from './common';
export { place } from './place';
export { time } from './time';
