import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FONT_ASSETS } from './components/fontAssets';
import { NoticeBanner } from './components/NoticeBanner';
import { SplashOverlay } from './components/SplashOverlay';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { startTimeDriver } from './store/timeDriver';

SplashScreen.preventAutoHideAsync();

/** `onReady({ store, navigation })` is called once the first screen has mounted. */
export function App({ services, onReady }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    createAppStore(services).then(setStore);
  }, [services]);

  useEffect(
    () => (store ? startTimeDriver(store, { isMotionReduced }) : undefined),
    [store, isMotionReduced],
  );

  useEffect(() => store?.getState().watchPurchases(), [store]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary onReset={() => store.getState().resetSkyView()}>
        <RootNavigator onReady={(navigation) => onReady?.({ store, navigation })} />
      </ErrorBoundary>
      <NoticeBanner />
      <SplashOverlay />
    </AppProviders>
  );
}
