import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { lantern, washi, type Theme } from './themes';

export const ActiveTheme = createContext<Theme>(washi);
export const ReducedMotion = createContext<boolean>(false);

export const useTheme = (): Theme => use(ActiveTheme);

/** True if either Settings or the device asks for it. */
export const useReducedMotion = (): boolean => use(ReducedMotion);

/** Makes a hook that returns a style sheet for the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const [dark, light] = [lantern, washi].map((theme) => StyleSheet.create(define(theme)));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
