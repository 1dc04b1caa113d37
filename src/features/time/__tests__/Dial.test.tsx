import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../../dev/testing/renderPart';
import { provideServices } from '../../../services';
import { Dial } from '../components/Dial';

it('lets a screen reader turn it one step either way, with a tick each', () => {
  const [tick, onStep] = [jest.fn(), jest.fn()];
  provideServices({ haptics: { tick } });
  renderPart(<Dial label="Minute" value={59} steps={60} markEvery={10} width={150} onStep={onStep} />);
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByRole('adjustable', { name: 'Minute' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  expect([onStep.mock.calls.flat(), tick.mock.calls.length]).toEqual([[1, -1], 2]);
});
