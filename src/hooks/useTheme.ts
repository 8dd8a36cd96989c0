import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from '../constants/colors';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => COLORS[useScheme()];

/** Makes a hook that gives these styles in the current colours. Each scheme's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T,
): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(define(COLORS[scheme])));
  };
}
