import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { TabParams } from '../../../navigation/types';
import type { Minute } from '../../../transit/clock';
import type { BoardItem } from '../boardItems';

/**
 * Gives props for a board's list, and calls `catchUp` when the rider has no place in it to lose: they tap its
 * tab, they come back from another screen, or half of the trains in view have left.
 */
export function useCatchingUp(items: BoardItem[], now: Minute, catchUp: () => void) {
  const list = useRef<FlashListRef<BoardItem>>(null);
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  useScrollToTop(list);

  const onReturn = useEffectEvent(catchUp);
  useEffect(() => navigation.addListener('tabPress', () => onReturn()), [navigation]);
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  // A list that has not loaded throws when asked what is in view.
  const isLoaded = useRef(false);
  function middleInView(): BoardItem | undefined {
    const inView = isLoaded.current && list.current?.computeVisibleIndices();
    return inView ? items[Math.ceil((inView.startIndex + inView.endIndex) / 2)] : undefined;
  }
  const onMinute = useEffectEvent((minute: Minute) => {
    if (!navigation.isFocused()) return;
    const middle = middleInView();
    if (!middle || middle.row.at < minute) catchUp();
  });
  useEffect(() => onMinute(now), [now]);

  return { ref: list, onLoad: () => (isLoaded.current = true) };
}
