import { useEffect, useMemo, type ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { layout } from './components/layout';
import { PALETTES } from './components/theme';
import { ThemeContext } from './components/ThemeContext';
import { deferred } from './pages/deferred';
import { DisclaimerPage } from './pages/DisclaimerPage';
import { StorageBanner } from './pages/StorageBanner';
import { LanguageContext, StoreContext } from './state/hooks';
import type { AppStore } from './state/store';

const Navigation = deferred(
  async () => (await import('./Navigation')).Navigation,
);

export function App({ store }: { readonly store: AppStore }): ReactElement {
  const settings = useStore(store, state => state.settings !== null);
  const accepted = useStore(store, state => state.settings?.disclaimerAccepted);
  const language = useStore(
    store,
    state => state.settings?.language ?? store.deviceLanguage,
  );
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => ({
      colours: PALETTES[dark ? 'dark' : 'light'],
      textScale: store.textScale,
    }),
    [dark, store],
  );
  useEffect(() => {
    Navigation.preload();
  }, []);

  return (
    <StoreContext value={store}>
      <LanguageContext value={language}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <SafeAreaProvider>
            <SafeAreaView
              edges={['top', 'left', 'right']}
              style={[layout.fill, { backgroundColor: theme.colours.surface }]}
            >
              <StorageBanner />
              <View
                role="main"
                style={[layout.fill, { backgroundColor: theme.colours.ground }]}
              >
                {settings && (accepted ? <Navigation /> : <DisclaimerPage />)}
              </View>
            </SafeAreaView>
          </SafeAreaProvider>
        </ThemeContext>
      </LanguageContext>
    </StoreContext>
  );
}
