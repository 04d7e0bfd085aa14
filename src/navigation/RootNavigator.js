import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '../components/ThemeContext';
import { useAppStore, useAppStoreApi } from '../store/StoreContext';
import { STACK_ROUTES, TAB_ROUTES, WELCOME_ROUTE } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
// From iOS 26, a swipe anywhere goes back by default, which competes with sliders and widgets.
const STACK_OPTIONS = { ...SCREEN_OPTIONS, fullScreenGestureEnabled: false };
// These screens show a sky of their own, and suspend that of the Sky tab while they are open.
const STACKED_SKY_ROUTE_NAMES = ['SkyView', 'Story'];

function MainTabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTES.map(({ name, icon, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}

/** Until a home place is set, Welcome stands in for the tabs: no tab renders without a place. */
export function RootNavigator({ onReady }) {
  const { colors } = useTheme();
  const store = useAppStoreApi();
  const navigationRef = useNavigationContainerRef();
  const hasHomePlace = useAppStore((state) => state.settings.place !== null);
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }),
    [colors],
  );

  function resumeSkyTab({ routes }) {
    if (!routes.some(({ name }) => STACKED_SKY_ROUTE_NAMES.includes(name))) {
      store.getState().resumeSkyView();
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => onReady(navigationRef)}
      onStateChange={resumeSkyTab}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasHomePlace ? (
          <Stack.Screen name="Tabs" component={MainTabs} />
        ) : (
          <Stack.Screen {...WELCOME_ROUTE} />
        )}
        {/* The key change closes the first-run picker when the home place is set. */}
        <Stack.Group navigationKey={hasHomePlace ? 'main' : 'firstRun'}>
          {STACK_ROUTES.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
