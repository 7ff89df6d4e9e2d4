/** Provides the colour tokens of the theme that the user or the system selected. */
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEME_COLOURS } from '../theme';
import { useRuntime } from './RuntimeContext';

const ColoursContext = createContext(null);

export function ColoursProvider({ children }) {
  const { services, settingsStore } = useRuntime();
  const themeMode = useStore(settingsStore, (settings) => settings.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  // Restyles native views, such as the keyboard, the time picker and the share sheet.
  useEffect(() => {
    services.appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [services, themeMode]);

  return (
    <ColoursContext value={isDark ? 'dark' : 'light'}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColoursContext>
  );
}

/** Returns 'dark' or 'light'. */
export function useThemeName() {
  return useContext(ColoursContext);
}

export function useColours() {
  return THEME_COLOURS[useThemeName()];
}

/** Returns `createStyles(colours)` for the current theme. */
export function useThemedStyles(createStyles) {
  const colours = useColours();
  return useMemo(() => createStyles(colours), [createStyles, colours]);
}
