import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef } from 'react';

const DRAWN_AHEAD = 250;
const FROM_THE_TOP = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  /** What is listed. For a new subject the list returns to its top, and draws the rows in view before any others. */
  subject: string;
}

export function LongList<T>({ subject, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  const settled = useDeferredValue<string | null>(subject, null) === subject;
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <FlashList
      ref={list}
      drawDistance={settled ? DRAWN_AHEAD : 0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
