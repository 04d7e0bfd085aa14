import { useRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { i18n } from '../localization/i18n';
import { ServicesContext, StoreContext } from '../store/StoreContext';
import { NORMAL_THEME, RED_THEME } from './theme';
import { ThemeContext } from './ThemeContext';
import { LastTapContext } from './useGuardedPress';

export function AppProviders({ services, store, children }) {
  const theme = useStore(store, (state) => (state.settings.redMode ? RED_THEME : NORMAL_THEME));
  const lastTapRef = useRef(null);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      {/* The system draws its bars in white, so red mode hides them. */}
      <services.SystemBars style="light" hidden={theme.isRed} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StoreContext value={store}>
              <ThemeContext value={theme}>
                <LastTapContext value={lastTapRef}>{children}</LastTapContext>
              </ThemeContext>
            </StoreContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
