import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../dev/testing/renderPart';
import { showToast, Toasts } from '../common';

const wait = ms => act(() => jest.advanceTimersByTime(ms));
const show = (text, more) => act(() => showToast({ text: `Toast ${text}`, ...more }));
const shown = () =>
  screen
    .queryAllByText(/^Toast/)
    .map(text => text.props.children.slice(6))
    .join();
const action = { label: 'Undo', onPress() {} };

beforeEach(() => {
  jest.useFakeTimers();
  renderPart(<Toasts />);
});

it('replaces news with later news, and leaves an Undo in place', () => {
  show('a', { subject: 'a', action });
  show('sending');
  show('sent');
  expect(shown()).toBe('a,sent');
  wait(4000);
  expect(shown()).toBe('a');
  wait(4000);
  expect(shown()).toBe('');
});

it('shows three at once, and gives an older one its time afterwards', () => {
  for (const subject of 'abcd') show(subject, { subject, action });
  expect(shown()).toBe('b,c,d');
  wait(8000);
  expect(shown()).toBe('a');
  wait(8000);
  expect(shown()).toBe('');
});

it('keeps one that stays until it is closed', () => {
  show('a', { subject: 'a', action, stays: true });
  wait(600_000);
  expect(shown()).toBe('a');
  fireEvent.press(screen.getByText('Close'));
  expect(shown()).toBe('');
});
