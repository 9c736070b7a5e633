import { useEffect, useMemo, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  PixelRatio,
  StatusBar,
  useColorScheme,
} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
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

// Without metrics to start from, the provider draws nothing until it has measured.
const UNMEASURED = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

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
      textSize: store.textScale * PixelRatio.getFontScale(),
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
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
            <SafeAreaView
              edges={['top', 'left', 'right']}
              style={[layout.fill, { backgroundColor: theme.colours.surface }]}
            >
              <StorageBanner />
              <KeyboardAvoidingView
                behavior="padding"
                role="main"
                style={[layout.fill, { backgroundColor: theme.colours.ground }]}
              >
                {settings && (accepted ? <Navigation /> : <DisclaimerPage />)}
              </KeyboardAvoidingView>
            </SafeAreaView>
          </SafeAreaProvider>
        </ThemeContext>
      </LanguageContext>
    </StoreContext>
  );
}
