import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightColours, type Colours } from './colours';

export * from './colours';
export * from './tokens';
export { inkOn } from './contrast';

export const ColoursContext = createContext(lightColours);

export const useColours = (): Colours => useContext(ColoursContext);

/** Makes a hook that gives these styles in the current theme. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colours: Colours) => T): () => T {
  const sheets = new Map<Colours, T>();
  return function useStyles() {
    const colours = useColours();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
