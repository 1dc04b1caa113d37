import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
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

interface Props {
  departures: Departures;
  unmarkedDay: Day;
  now: Minute;
  onChoose(journey: Journey): void;
}

export function Strip({ departures: { list, shownAt, nameOf }, unmarkedDay, now, onChoose }: Props) {
  const { t, relativeDate } = useWording();
  const strip = useRef<FlatList<Journey>>(null);
  const scrolled = useRef(-Infinity);
  const screenWidth = useWindowDimensions().width;
  const width = Math.round(TILE_WIDTH * useTimeWidth());
  const [opening] = useState({
    index: Math.max(0, shownAt - 1),
    offset: { x: Math.max(0, shownAt * width - PEEK), y: 0 },
  });

  function showChosen() {
    const left = shownAt * width;
    const isInView = left >= scrolled.current && left + width <= scrolled.current + screenWidth;
    if (!isInView) strip.current?.scrollToOffset({ offset: left - PEEK, animated: false });
  }
  useEffect(showChosen, [shownAt, width, screenWidth]);

  return (
    <FlatList
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('route.departures')}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
      showsHorizontalScrollIndicator={false}
      data={list}
      keyExtractor={keyOf}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={opening.index}
      contentOffset={opening.offset}
      initialNumToRender={5}
      windowSize={2}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      renderItem={({ item, index }) => (
        <StripTile
          journey={item}
          width={width}
          chosen={index === shownAt}
          gone={hasLeft(item, now)}
          name={nameOf(item)}
          date={dayOf(item.depart) === unmarkedDay ? undefined : relativeDate(dayOf(item.depart), dayOf(now))}
          onChoose={onChoose}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: -space.xs },
  tiles: { paddingRight: space.s, paddingBottom: space.s },
});
