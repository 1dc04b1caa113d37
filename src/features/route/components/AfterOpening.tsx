import { useIsFocused } from '@react-navigation/native';
import { Activity, startTransition, useEffect, useState, type ReactNode } from 'react';

/** Draws its children in spare moments, and shows them once the screen's first frame is out. */
export function AfterOpening({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (!isFocused) return;
    const frame = requestAnimationFrame(() => startTransition(() => setShown(true)));
    return () => cancelAnimationFrame(frame);
  }, [isFocused]);
  return <Activity mode={isShown ? 'visible' : 'hidden'}>{children}</Activity>;
}
