// Each export is one i18next namespace.
export { common } from './common';
export { events } from './events';
export { explore } from './explore';
export { exhibits } from './exhibits';
export { learn } from './learn';
export { place } from './place';
export { pro } from './pro';
export { time } from './time';
