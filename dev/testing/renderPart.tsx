import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { i18n } from '../../src/i18n';

/** Draws one component, in English, with the providers that the app would put around it. */
export const renderPart = part =>
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>{part}</I18nextProvider>
    </GestureHandlerRootView>,
  );
