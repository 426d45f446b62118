import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppLayout } from './src/navigation/AppLayout';
import {
  createNavigationTheme,
  createPaperTheme,
} from './src/theme/libraryThemes';
import { ThemeContext, useSystemTheme } from './src/theme/useTheme';

/** The whole user interface, over a started `store` from createStore. */
export function App({
  store,
  navigationRef,
  initialMetrics = initialWindowMetrics,
}) {
  const theme = useSystemTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeContext value={theme}>
            <ThemeProvider theme={paperTheme}>
              <StatusBar
                barStyle={theme.isDark ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary>
                <NavigationContainer
                  ref={navigationRef}
                  theme={navigationTheme}
                >
                  <AppLayout />
                </NavigationContainer>
              </ErrorBoundary>
            </ThemeProvider>
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
