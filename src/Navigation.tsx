import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTheme } from './components/ThemeContext';
import { deferred } from './pages/deferred';
import { HomePage } from './pages/home/HomePage';
import type { Routes } from './pages/routes';
import { useActions, useApp } from './state/hooks';

const Stack = createNativeStackNavigator<Routes>();

// In the order that they are needed.
const PAGES = {
  Assessment: deferred(
    async () =>
      (await import('./pages/assessment/AssessmentPage')).AssessmentPage,
  ),
  Result: deferred(
    async () => (await import('./pages/result/ResultPage')).ResultPage,
  ),
};

async function preloadPages(): Promise<void> {
  for (const page of Object.values(PAGES)) {
    await page.preload();
  }
}

export function Navigation(): ReactElement {
  const { colours } = useTheme();
  const { keepAwake } = useActions();
  const reduceMotion = useApp(state => state.reduceMotion);
  useEffect(() => {
    preloadPages();
  }, []);

  // One switch for the whole stack: the library does not count its callers.
  const onStateChange = (state?: NavigationState): void =>
    keepAwake(state?.routes.some(({ name }) => name === 'Assessment') ?? false);

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colours.ground },
      }}
      documentTitle={{ enabled: false }}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Home" component={HomePage} />
        <Stack.Screen name="Assessment" component={PAGES.Assessment} />
        <Stack.Screen name="Result" component={PAGES.Result} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
