// Each widget's modules are evaluated when its lesson first opens.
// prettier-ignore
const WIDGET_LOADERS = {
  'seasons': () => require('./seasons/SeasonsWidget').SeasonsWidget,
  'pole-drift': () => require('./poleDrift/PoleDriftWidget').PoleDriftWidget,
  'maya-calendar': () => require('./mayaCalendar/MayaCalendarWidget').MayaCalendarWidget,
  'lunar-standstill': () => require('./lunarStandstill/LunarStandstillWidget').LunarStandstillWidget,
};

/** Returns the component named by a lesson's `widget` field. It takes no props. */
export function getWidget(widgetName) {
  return WIDGET_LOADERS[widgetName]();
}
