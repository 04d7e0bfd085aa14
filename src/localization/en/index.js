// Each export is one i18next namespace.
export { common } from './common';
export { learn } from './learn';
export { place } from './place';
export { time } from './time';
