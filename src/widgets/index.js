// Each widget's modules are evaluated when its lesson first opens.
// prettier-ignore
const WIDGET_LOADERS = {
  'seasons': () => require('./seasons/SeasonsWidget').SeasonsWidget,
};

/** Returns the component named by a lesson's `widget` field. It takes no props. */
export function getWidget(widgetName) {
  return WIDGET_LOADERS[widgetName]();
}
