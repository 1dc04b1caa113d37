import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';
import { renderPart } from '../../../dev/testing/renderPart';
import { Dialog, Sheet } from '../modals';
import { Field } from '../ui';

const confirm = { label: 'Go on', onPress: jest.fn() };
const field = <Field autoFocus label="Name" value="  To work " maxLength={40} />;
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers().clearAllMocks());

describe('an input that takes the focus in an overlay', () => {
  it.each([
    ['android', 'once the window has shown', false, 1],
    ['ios', 'as it mounts', true, 0],
  ])('does so on %s %s', async (os, _, atOnce, later) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    renderPart(
      <Dialog title="Rename" confirm={confirm}>
        {field}
      </Dialog>,
    );
    await wait(1000);
    expect(screen.getByLabelText('Name').props.autoFocus).toBe(atOnce);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await wait(1000);
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(later);
    platform.restore();
  });
});

it('counts a field’s text without the spaces at its ends', () => {
  renderPart(field);
  expect(screen.getByText('7/40')).toBeTruthy();
});

it('gives a dialog that cannot be dismissed its one button, and Back does nothing', () => {
  renderPart(<Dialog title="Location" confirm={confirm} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect([screen.getAllByRole('button').length, confirm.onPress.mock.calls]).toEqual([1, []]);
});

it('tells of a sheet’s closing once, after it has slid out', async () => {
  const [sheet, onClose] = [createRef(), jest.fn()];
  renderPart(<Sheet ref={sheet} title="When?" onClose={onClose} />);
  await wait(1000);
  act(() => sheet.current.close());
  await wait(100);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).not.toHaveBeenCalled();
  await wait(1000);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('puts the keyboard away at the first tap on the scrim, and closes at the next', () => {
  const dismiss = { label: 'Cancel', onPress: jest.fn() };
  const putAway = jest.spyOn(Keyboard, 'dismiss');
  renderPart(<Dialog title="Rename" confirm={confirm} dismiss={dismiss} />);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true).mockReturnValueOnce(false);
  function tapScrim() {
    fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
    return [putAway.mock.calls.length, dismiss.onPress.mock.calls.length];
  }
  expect(tapScrim()).toEqual([1, 0]);
  expect(tapScrim()).toEqual([1, 1]);
});
