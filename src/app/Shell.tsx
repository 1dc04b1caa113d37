import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { ErrorBoundary, showToast, Toasts } from '../components/common';
import { i18n } from '../i18n';
import { RootNavigator } from '../navigation/RootNavigator';
import { useStorageTrouble } from '../store/storedStore';
import { ColoursContext, darkColours, lightColours } from '../theme';
import { useDarkTheme } from './useDarkTheme';

export function Shell() {
  const dark = useDarkTheme();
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
      <ErrorBoundary>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          <RootNavigator />
        </NavigationContainer>
      </ErrorBoundary>
      <Toasts />
    </ColoursContext>
  );
}
