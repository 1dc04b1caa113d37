import { useCallback, useEffect, useRef } from 'react';
import { Dimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme';

/** Centres the chosen item of a row that scrolls across the screen. Each item reports its layout by name. */
export function useKeptInView(chosen: string | undefined) {
  const scroller = useRef<ScrollView>(null);
  const centres = useRef(new Map<string | undefined, number>());
  const still = useReducedMotion();

  const reveal = useCallback((name: string | undefined, animated: boolean) => {
    const centre = centres.current.get(name);
    if (centre === undefined) return;
    scroller.current?.scrollTo({
      x: Math.max(0, space.m + centre - Dimensions.get('window').width / 2),
      animated,
    });
  }, []);
  useEffect(() => reveal(chosen, !still), [chosen, still, reveal]);

  function noteLayout(name: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    centres.current.set(name, layout.x + layout.width / 2);
    if (name === chosen) reveal(name, false);
  }
  return { scroller, noteLayout };
}
