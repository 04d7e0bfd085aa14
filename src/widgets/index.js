// Each widget's modules are evaluated when its lesson first opens.
const WIDGET_LOADERS = {
  seasons: () => require('./seasons/SeasonsWidget').SeasonsWidget,
  'orbit-cycles': () => require('./orbitCycles/OrbitCyclesWidget').OrbitCyclesWidget,
  'ice-ages': () => require('./iceAges/IceAgesWidget').IceAgesWidget,
  'pole-drift': () => require('./poleDrift/PoleDriftWidget').PoleDriftWidget,
  'zodiac-ages': () => require('./zodiacAges/ZodiacAgesWidget').ZodiacAgesWidget,
  'lost-stars': () => require('./lostStars/LostStarsWidget').LostStarsWidget,
  'maya-calendar': () => require('./mayaCalendar/MayaCalendarWidget').MayaCalendarWidget,
  'egyptian-calendar': () =>
    require('./egyptianCalendar/EgyptianCalendarWidget').EgyptianCalendarWidget,
  'chinese-calendar': () =>
    require('./chineseCalendar/ChineseCalendarWidget').ChineseCalendarWidget,
  'inca-calendar': () => require('./incaCalendar/IncaCalendarWidget').IncaCalendarWidget,
  'celtic-calendar': () => require('./celticCalendar/CelticCalendarWidget').CelticCalendarWidget,
  'lunar-standstill': () =>
    require('./lunarStandstill/LunarStandstillWidget').LunarStandstillWidget,
  'metonic-cycle': () => require('./metonicCycle/MetonicCycleWidget').MetonicCycleWidget,
  saros: () => require('./saros/SarosWidget').SarosWidget,
  pleiades: () => require('./pleiades/PleiadesWidget').PleiadesWidget,
  orion: () => require('./orion/OrionWidget').OrionWidget,
  'milky-way': () => require('./milkyWay/MilkyWayWidget').MilkyWayWidget,
};

/** Returns the component named by a lesson's `widget` field. It takes no props. */
export function getWidget(widgetName) {
  return WIDGET_LOADERS[widgetName]();
}
