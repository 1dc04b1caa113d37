import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useImperativeHandle, useRef, type Ref } from 'react';

/** As many as a phone shows above its keyboard. */
const FIRST_ROWS = 5;
const DRAWN_AHEAD_DP = 150;
const FROM_THE_TOP = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
  /** What is listed. For a new subject the list returns to its top, and draws its first rows before the others. */
  subject: string;
}

export function LongList<T>({ ref, subject, data, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  useImperativeHandle(ref, () => list.current!);
  const settled = useDeferredValue<string | null>(subject, null) === subject;
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [subject]);

  return (
    <FlashList
      ref={list}
      drawDistance={DRAWN_AHEAD_DP}
      data={settled ? data : data?.slice(0, FIRST_ROWS)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
