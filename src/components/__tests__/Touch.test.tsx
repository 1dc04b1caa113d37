import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../dev/testing/renderPart';
import { Button } from '../ui';

let clock = 0;
let pressed;
const button = (label, key = label) => <Button key={key} label={label} onPress={() => pressed.push(label)} />;
const tap = (name, { after, x = 100 }) =>
  fireEvent.press(screen.getByText(name), {
    nativeEvent: { pageX: x, pageY: 300, timestamp: (clock += after) },
  });

beforeEach(() => {
  pressed = [];
  renderPart([button('Send'), button('Clear')]);
  tap('Send', { after: 10_000 });
});

it.each([
  ['drops a quick second tap that finds another control under it', 'Clear', { after: 200, x: 110 }, ['Send']],
  ['takes a quick repeat on the same control', 'Send', { after: 200 }, ['Send', 'Send']],
  ['takes a quick tap on a neighbour', 'Clear', { after: 200, x: 144 }, ['Send', 'Clear']],
  ['takes a tap on the same spot once the rider has looked', 'Clear', { after: 600 }, ['Send', 'Clear']],
])('%s', (_, name, second, expected) => {
  tap(name, second);
  expect(pressed).toEqual(expected);
});

it('drops a second tap on a button that the first has renamed', () => {
  screen.rerender([button('Delete', 'Send')]);
  tap('Delete', { after: 200 });
  expect(pressed).toEqual(['Send']);
});

it('does not shut out a rider who keeps tapping', () => {
  tap('Clear', { after: 300 });
  tap('Clear', { after: 300 });
  expect(pressed).toEqual(['Send', 'Clear']);
});

it('takes a screen reader’s press at once', () => {
  fireEvent.press(screen.getByText('Clear'), { nativeEvent: {}, timeStamp: clock });
  expect(pressed).toEqual(['Send', 'Clear']);
});
