import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useWording } from '../../../components/common';
import { space } from '../../../theme';
import { dayOf, type Day, type Minute } from '../../../transit/clock';
import { keyOf, type Journey } from '../../../transit/journey';
import { hasLeft } from '../../../transit/progress';
import type { Departures } from '../hooks/useDepartures';
import { useTimeWidth } from '../hooks/useTimeWidth';
import { StripTile } from './StripTile';

/** A tile's width with its gap, in widths of a time. */
const TILE_WIDTH = 2.5;
/** How much of the tile before the chosen one shows, as a sign that there are earlier ones. */
const PEEK = space.l;
const DRAWN_AHEAD = 2;

interface Props {
  departures: Departures;
  unmarkedDay: Day;
  now: Minute;
  onChoose(journey: Journey): void;
}

/** Its tiles are of one width, so it draws just those near the view, with none of a list's measuring passes. */
export function Strip({ departures: { list, shownAt, nameOf }, unmarkedDay, now, onChoose }: Props) {
  const { t, relativeDate } = useWording();
  const strip = useRef<ScrollView>(null);
  const screenWidth = useWindowDimensions().width;
  const width = Math.round(TILE_WIDTH * useTimeWidth());
  const scrolled = useRef(-Infinity);
  const home = Math.max(0, Math.min(shownAt * width - PEEK, list.length * width + space.s - screenWidth));
  const [opening] = useState({ x: home, y: 0 });
  const [leftmost, setLeftmost] = useState(Math.floor(home / width));

  useLayoutEffect(() => {
    const left = shownAt * width;
    const isInView = left >= scrolled.current && left + width <= scrolled.current + screenWidth;
    if (!isInView) strip.current?.scrollTo({ x: home, animated: false });
  }, [shownAt, width, screenWidth, home]);

  const first = Math.max(0, leftmost - DRAWN_AHEAD);
  const drawn = list.slice(first, leftmost + Math.ceil(screenWidth / width) + DRAWN_AHEAD);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('route.departures')}
      style={styles.strip}
      contentContainerStyle={{ width: list.length * width + space.s, paddingLeft: first * width }}
      contentOffset={opening}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.x;
        setLeftmost(Math.floor(scrolled.current / width));
      }}
    >
      {drawn.map((journey, i) => (
        <StripTile
          key={keyOf(journey)}
          journey={journey}
          width={width}
          chosen={first + i === shownAt}
          gone={hasLeft(journey, now)}
          name={nameOf(journey)}
          date={
            dayOf(journey.depart) === unmarkedDay
              ? undefined
              : relativeDate(dayOf(journey.depart), dayOf(now))
          }
          onChoose={onChoose}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, marginTop: -space.xs, marginBottom: space.s } });
