import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { provideServices } from '../../services';
import { useSettings } from '../../store/useSettings';
import { useDarkTheme } from '../useDarkTheme';

it('applies the chosen theme again when an app that was launched in the background comes to the front', () => {
  const applyTheme = jest.fn();
  provideServices({ device: { applyTheme } });
  useSettings.setState({ theme: 'dark' });
  expect(renderHook(useDarkTheme).result.current).toBe(true);

  const [, onChange] = AppState.addEventListener.mock.lastCall;
  ['background', 'inactive', 'active'].forEach(onChange);
  expect(applyTheme.mock.calls).toEqual([['dark'], ['dark']]);
});
