import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColours } from '../../theme';

/** Whether the window around an input can open the keyboard yet. */
export const KeyboardReady = createContext(true);

/** A bare text input, whose `autoFocus` waits until its window can open the keyboard. */
export function Input({ autoFocus, ...props }: TextInputProps) {
  const input = useRef<TextInput>(null);
  const ready = useContext(KeyboardReady);
  const [hasToWait] = useState(!ready);
  useEffect(() => {
    if (autoFocus && hasToWait && ready) input.current?.focus();
  }, [autoFocus, hasToWait, ready]);

  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !hasToWait}
      placeholderTextColor={useColours().quiet}
      {...props}
    />
  );
}
