import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { WordingProvider } from '../../src/components/common';
import { i18n } from '../../src/i18n';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const Providers = ({ children }) => (
  <GestureHandlerRootView>
    <SafeAreaInsetsContext value={NO_INSETS}>
      <I18nextProvider i18n={i18n}>
        <WordingProvider>{children}</WordingProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>
  </GestureHandlerRootView>
);

/** Draws one component, in English, with the providers that the app would put around it. */
export const renderPart = part => render(part, { wrapper: Providers });
