import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a text when it appears on the screen in front. A live region works on Android alone. */
export function useAnnouncement(text: string | undefined) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (text && screen?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}
