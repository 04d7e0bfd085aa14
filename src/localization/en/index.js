// Each export is one i18next namespace.
export { common } from './common';
export { events } from './events';
export { exhibits } from './exhibits';
export { explore } from './explore';
export { learn } from './learn';
export { monuments } from './monuments';
export { place } from './place';
export { point } from './point';
export { pro } from './pro';
export { search } from './search';
export { sky } from './sky';
export { time } from './time';
export { tonight } from './tonight';
