import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './tokens';

const themes = {
  light: { name: 'light', isDark: false, colors: palettes.light },
  dark: { name: 'dark', isDark: true, colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

/** Returns `{name, isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the value for ThemeContext, which follows the system. */
export function useSystemTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Returns a hook that gives the style sheet `getStyles(colors)` of the theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(palettes.light)),
    dark: StyleSheet.create(getStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
