// Screens load through `getComponent`, so that launch evaluates only the first screen's modules.

/** In display order: Tonight, Sky, Explore, Learn, Settings. `icon` is an Ionicons name. */
export const TAB_ROUTES = [
  {
    name: 'Tonight',
    icon: 'moon',
    getComponent: () => require('../screens/tonight/TonightScreen').TonightScreen,
  },
  {
    name: 'Sky',
    icon: 'telescope',
    getComponent: () => require('../screens/sky/SkyScreen').SkyScreen,
  },
  {
    name: 'Explore',
    icon: 'compass',
    getComponent: () => require('../screens/explore/ExploreScreen').ExploreScreen,
  },
  {
    name: 'Learn',
    icon: 'school',
    getComponent: () => require('../screens/learn/LearnScreen').LearnScreen,
  },
  {
    name: 'Settings',
    icon: 'settings',
    getComponent: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  },
];

export const WELCOME_ROUTE = {
  name: 'Welcome',
  getComponent: () => require('../screens/place/WelcomeScreen').WelcomeScreen,
};

export const STACK_ROUTES = [
  {
    name: 'SkyView',
    options: { gestureEnabled: false },
    getComponent: () => require('../screens/sky/SkyScreen').SkyScreen,
  },
  {
    name: 'SiteDetail',
    getComponent: () => require('../screens/explore/SiteDetailScreen').SiteDetailScreen,
  },
  {
    name: 'Story',
    options: { gestureEnabled: false },
    getComponent: () => require('../screens/story/StoryScreen').StoryScreen,
  },
  {
    name: 'Lesson',
    getComponent: () => require('../screens/learn/LessonScreen').LessonScreen,
  },
  {
    name: 'PlacePicker',
    getComponent: () => require('../screens/place/PlacePickerScreen').PlacePickerScreen,
  },
  { name: 'Search', getComponent: () => require('../screens/search/SearchScreen').SearchScreen },
  {
    name: 'FlashcardDecks',
    getComponent: () => require('../screens/flashcards/DeckListScreen').DeckListScreen,
  },
  {
    name: 'Flashcards',
    getComponent: () => require('../screens/flashcards/FlashcardScreen').FlashcardScreen,
  },
  {
    name: 'MyConstellations',
    getComponent: () =>
      require('../screens/constellations/ConstellationListScreen').ConstellationListScreen,
  },
  {
    name: 'ConstellationEditor',
    getComponent: () =>
      require('../screens/constellations/ConstellationEditorScreen').ConstellationEditorScreen,
  },
  {
    name: 'SunExplorer',
    getComponent: () => require('../screens/explorers/SunExplorerScreen').SunExplorerScreen,
  },
  {
    name: 'MoonExplorer',
    getComponent: () => require('../screens/explorers/MoonExplorerScreen').MoonExplorerScreen,
  },
  {
    name: 'Credits',
    getComponent: () => require('../screens/settings/CreditsScreen').CreditsScreen,
  },
  { name: 'Pro', getComponent: () => require('../screens/pro/ProScreen').ProScreen },
];
