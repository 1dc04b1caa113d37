import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Android hands a dialog the focus shortly after showing it, and React Native has no event for that. */
const HANDOVER_MS = 120;

/**
 * On Android a modal is a window of its own. React Native attaches its views while that window cannot take the
 * focus, so the system refuses a keyboard asked for then. Give `onShow` to the modal.
 */
export function useWindowFocus() {
  const [focused, setFocused] = useState(Platform.OS !== 'android');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function onShow() {
    if (!focused) timer.current = setTimeout(() => setFocused(true), HANDOVER_MS);
  }
  return { focused, onShow };
}
