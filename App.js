/** The app's providers and its stack navigator. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CalendarScreen } from './screens/CalendarScreen';
import { CanvasScreen } from './screens/CanvasScreen';
import { EnterNumberScreen } from './screens/EnterNumberScreen';
import { GalleryScreen } from './screens/GalleryScreen';
import { LicencesScreen } from './screens/LicencesScreen';
import { PalettesScreen } from './screens/PalettesScreen';
import { ResultScreen } from './screens/ResultScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TodayScreen } from './screens/TodayScreen';
import { UnlockScreen } from './screens/UnlockScreen';
import { ErrorFallback } from './src/components/app/ErrorFallback';
import { StartupGate } from './src/components/app/StartupGate';
import { ColoursProvider, useThemeName } from './src/context/ColoursContext';
import { RuntimeProvider } from './src/context/RuntimeContext';
import { ToastsProvider } from './src/context/ToastsContext';
import { useCanvasTracking } from './src/hooks/useCanvasTracking';
import { createAppRuntime } from './src/runtime/createAppRuntime';

// iOS 26 swipes back from anywhere on a screen, which would take a screen's own horizontal drags.
const NO_BACK_SWIPE = { gestureEnabled: false };
const EDGE_BACK_SWIPE = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

function AppNavigator() {
  const navigationTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const handleStateChange = useCanvasTracking();
  return (
    <NavigationContainer theme={navigationTheme} onStateChange={handleStateChange}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Canvas" component={CanvasScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} options={EDGE_BACK_SWIPE} />
        <Stack.Screen name="Gallery" component={GalleryScreen} options={EDGE_BACK_SWIPE} />
        <Stack.Screen name="EnterNumber" component={EnterNumberScreen} />
        <Stack.Screen name="Palettes" component={PalettesScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** `services` holds the platform adapters; docs/architecture.md lists them. */
export function App({ services }) {
  const [runtime] = useState(() => createAppRuntime(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider runtime={runtime}>
          <ColoursProvider>
            <ToastsProvider>
              <StartupGate>
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <AppNavigator />
                </ErrorBoundary>
              </StartupGate>
            </ToastsProvider>
          </ColoursProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
