import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/components/AppProviders';
import { NoticeBanner } from '../src/components/NoticeBanner';
import { STACK_ROUTES } from '../src/navigation/routes';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Renders one screen or component inside the app's providers. Other routes exist but are empty:
 * assert on `navigation.getCurrentRoute()`. `options` are `params` and those of createTestStore.
 */
export async function renderScreen(Component, { params, ...storeOptions } = {}) {
  const { store, services } = await createTestStore(storeOptions);
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Component} initialParams={params} />
          {STACK_ROUTES.map(({ name }) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <NoticeBanner />
    </AppProviders>,
  );
  return { store, services, navigation };
}
