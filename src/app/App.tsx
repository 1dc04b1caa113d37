import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { WordingProvider } from '../components/common';
import { i18n } from '../i18n';
import { Shell } from './Shell';
import { keepInSync, restoreState } from './start';

/** Draws nothing until the settings are read, so that no frame has the wrong theme or language. */
export function App() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    restoreState().then(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? keepInSync() : undefined), [restored]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          {restored && (
            <WordingProvider>
              <Shell />
            </WordingProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
