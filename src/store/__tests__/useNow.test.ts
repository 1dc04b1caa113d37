import { act, renderHook } from '@testing-library/react-native';
import { provideServices } from '../../services';
import { useNow } from '../useNow';

it('moves every reader on to the next minute with one timer, which stops with the last of them', () => {
  jest.useFakeTimers({ now: 0 });
  const [started, stopped] = ['setInterval', 'clearInterval'].map(name => jest.spyOn(globalThis, name));
  provideServices({ now: Date.now });
  const [first, ...others] = [1, 2, 3].map(() => renderHook(useNow));
  const next = first.result.current + 1;
  first.unmount();
  act(() => jest.advanceTimersByTime(60_000));
  expect(others.map(reader => reader.result.current)).toEqual([next, next]);
  others.forEach(reader => reader.unmount());
  expect([started.mock.calls.length, stopped.mock.calls.length]).toEqual([1, 1]);
});
