// Screens load through `getComponent`, so that launch evaluates only the first screen's modules.

/** In display order: Tonight, Sky, Explore, Learn, Settings. `icon` is an Ionicons name. */
export const TAB_ROUTES = [];

export const WELCOME_ROUTE = {
  name: 'Welcome',
  getComponent: () => require('../screens/place/WelcomeScreen').WelcomeScreen,
};

export const STACK_ROUTES = [
  { name: 'Lesson', getComponent: () => require('../screens/learn/LessonScreen').LessonScreen },
  {
    name: 'PlacePicker',
    getComponent: () => require('../screens/place/PlacePickerScreen').PlacePickerScreen,
  },
  { name: 'Pro', getComponent: () => require('../screens/pro/ProScreen').ProScreen },
];
