import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { showToast, Toasts } from '../components/common';
import { i18n } from '../i18n';
import { RootNavigator } from '../navigation/RootNavigator';
import { services } from '../services';
import { useStorageTrouble } from '../store/storedStore';
import { useSettings } from '../store/useSettings';
import { ColoursContext, darkColours, lightColours } from '../theme';

export function Shell() {
  const system = useColorScheme();
  const choice = useSettings(settings => settings.theme);
  useEffect(() => {
    services().device.applyTheme(choice);
  }, [choice]);
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const colours = dark ? darkColours : lightColours;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.page } }),
    [dark, colours],
  );

  const { trouble } = useStorageTrouble();
  useEffect(() => {
    if (!trouble) return;
    showToast({ text: i18n.t(`common.${trouble}`), tone: 'error' });
    useStorageTrouble.setState({ trouble: undefined });
  }, [trouble]);

  return (
    <ColoursContext value={colours}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <RootNavigator />
      </NavigationContainer>
      <Toasts />
    </ColoursContext>
  );
}
