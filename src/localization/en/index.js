// Each export is one i18next namespace.
export { calendarWidgets } from './calendarWidgets';
export { common } from './common';
export { cycleWidgets } from './cycleWidgets';
export { events } from './events';
export { exhibits } from './exhibits';
export { explore } from './explore';
export { learn } from './learn';
export { loreWidgets } from './loreWidgets';
export { monuments } from './monuments';
export { place } from './place';
export { point } from './point';
export { pro } from './pro';
export { search } from './search';
export { sky } from './sky';
export { time } from './time';
export { tonight } from './tonight';
