import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './tokens';

const themes = {
  light: { name: 'light', isDark: false, colors: palettes.light },
  dark: { name: 'dark', isDark: true, colors: palettes.dark },
};

/** Returns `{name, isDark, colors}` for the system's colour scheme. */
export function useTheme() {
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
