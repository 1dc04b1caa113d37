import { useEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { services } from '../services';
import { useSettings } from '../store/useSettings';

/** Whether the app is dark. It also keeps the keyboard and the system's own controls in the rider's theme. */
export function useDarkTheme(): boolean {
  const system = useColorScheme();
  const choice = useSettings(settings => settings.theme);

  useEffect(() => {
    const apply = () => services().device.applyTheme(choice);
    apply();
    // iOS themes only the windows on screen, and a launch for the weekly check has none.
    const waking = AppState.addEventListener('change', state => state === 'active' && apply());
    return () => waking.remove();
  }, [choice]);

  return (choice === 'system' ? system : choice) === 'dark';
}
