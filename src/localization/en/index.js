// Each export is one i18next namespace.
export { common } from './common';
export { events } from './events';
export { exhibits } from './exhibits';
export { explore } from './explore';
export { learn } from './learn';
export { monuments } from './monuments';
export { place } from './place';
export { pro } from './pro';
export { sky } from './sky';
export { time } from './time';
export { tonight } from './tonight';
