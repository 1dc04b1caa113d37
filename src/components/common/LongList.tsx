import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';

/** As many as a phone shows above its keyboard. */
const FIRST_ROWS = 5;
const IN_ONE_PASS = { initialDrawBatchSize: FIRST_ROWS };
const DRAWN_AHEAD_DP = 150;
const FROM_THE_TOP = { disabled: true };

interface Props<T> extends Omit<FlashListProps<T>, 'onScroll'> {
  ref?: Ref<FlashListRef<T>>;
  /** What is listed. For a new subject the list returns to its top. */
  subject: string;
}

/** Opens with its first rows, reuses its rows for a new subject, and draws none out of view until it is scrolled. */
export function LongList<T>({ ref, subject, data, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  useImperativeHandle(ref, () => list.current!);
  const [scrolledSubject, setScrolledSubject] = useState<string>();

  // Not a deferred value: FlashList takes in its data while it renders, and crashes if that render is abandoned.
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setOpen(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [subject]);

  return (
    <FlashList
      ref={list}
      drawDistance={scrolledSubject === subject ? DRAWN_AHEAD_DP : 0}
      data={isOpen ? data : data?.slice(0, FIRST_ROWS)}
      overrideProps={IN_ONE_PASS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      onScroll={() => setScrolledSubject(subject)}
      {...props}
    />
  );
}
