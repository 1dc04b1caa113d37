import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../../../dev/testing/renderPart';
import { provideServices } from '../../../services';
import { epochOf, fromStamp, toStamp } from '../../../transit/clock';
import { Dial } from '../components/Dial';
import { TimeSheet } from '../components/TimeSheet';

/** Times are "DDTHH:MM" of January 2027, whose 12th is a Tuesday. */
const minute = time => fromStamp(`2027-01-${time}`);
const choose = name => fireEvent.press(screen.getByRole('radio', { name }));
const tap = name => fireEvent.press(screen.getByRole('button', { name }));
const dial = label => screen.UNSAFE_getAllByType(Dial).find(({ props }) => props.label === label);
const point = (label, value) => fireEvent(dial(label), 'point', value);
/** All in one draw, as on a slow phone. */
const slide = (label, ...values) => act(() => values.forEach(value => dial(label).props.onSlide(value)));
const saysPassed = () => screen.queryByText('This time has passed') !== null;

/** Gives a function that taps the sheet's button by its words, and tells what that set. */
function open(now, props) {
  jest.useFakeTimers({ now: epochOf(minute(now)) });
  provideServices({ now: Date.now, haptics: { tick() {} } });
  const onConfirm = jest.fn();
  renderPart(<TimeSheet when="now" kind="depart" onConfirm={onConfirm} onClose={() => {}} {...props} />);
  return label => {
    tap(label);
    const [when, kind] = onConfirm.mock.lastCall;
    return `${kind} ${when === 'now' ? when : toStamp(when).slice(8)}`;
  };
}

describe('Arrive by', () => {
  it('starts about an hour from now', () => {
    const confirm = open('12T07:21');
    choose('Arrive by');
    expect(confirm('Arrive today by 08:30')).toBe('arrive 12T08:30');
  });

  it('keeps a time that was set', () => {
    const confirm = open('12T07:21', { when: minute('15T17:30') });
    choose('Arrive by');
    expect(confirm('Arrive Fri 15 Jan by 17:30')).toBe('arrive 15T17:30');
  });

  it('gives way to "Depart now"', () => {
    const confirm = open('12T07:21', { when: minute('12T08:30'), kind: 'arrive' });
    choose('Depart now');
    expect(confirm('Use the current time')).toBe('depart now');
  });

  it('is not offered without a kind', () => {
    open('12T07:21', { kind: undefined });
    expect(screen.queryByText('Arrive by')).toBeNull();
  });
});

describe('a time in the small hours', () => {
  it.each([
    ['12T23:15', 0, 'Depart tonight at 00:15', 'depart 13T00:15'],
    ['12T12:15', 2, 'Depart tonight at 02:15', 'depart 13T02:15'],
    ['12T23:15', 3, 'Depart today at 03:15', 'depart 12T03:15'],
    ['12T11:15', 0, 'Depart today at 00:15', 'depart 12T00:15'],
    ['13T00:15', 1, 'Depart today at 01:15', 'depart 13T01:15'],
  ])('at %s, hour %i is "%s"', (now, hour, label, result) => {
    const confirm = open(now);
    point('Hour', hour);
    expect(confirm(label)).toBe(result);
  });

  it.each([
    ['Today', 'Depart today at 22:15', 'depart 12T22:15'],
    ['Tomorrow', 'Depart tomorrow at 22:15', 'depart 13T22:15'],
  ])('leaves %s chosen when the hour dial only passes through', (day, label, result) => {
    const confirm = open('12T21:15');
    choose(day);
    slide('Hour', 2, 1, 0, 23, 22);
    expect(confirm(label)).toBe(result);
  });

  it('stays the same moment when midnight passes with the sheet open', () => {
    const confirm = open('12T23:59', { when: minute('13T00:20') });
    act(() => jest.advanceTimersByTime(60_000));
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    expect(confirm('Depart today at 00:20')).toBe('depart 13T00:20');
  });
});

describe('carrying', () => {
  it.each([
    ['12T07:59', 'Minute forward by one', '12T08:00'],
    ['12T08:00', 'Minute back by one', '12T07:59'],
    ['12T23:59', 'Minute forward by one', '13T00:00'],
    ['15T00:10', 'Hour back by one', '14T23:10'],
    ['12T00:00', 'Minute back by one', '12T00:00'],
    ['18T23:10', 'Hour forward by one', '18T23:10'],
  ])('%s and "%s" make %s', (from, button, to) => {
    const confirm = open('12T06:30', { when: minute(from) });
    tap(button);
    expect(confirm(/^Depart .* at /)).toBe(`depart ${to}`);
  });

  it('moves the hour when a finger slides over the top, but not when it comes down beyond it', () => {
    const confirm = open('12T06:05');
    point('Minute', 55);
    slide('Minute', 58, 1, 2, 5);
    expect(confirm('Depart today at 07:05')).toBe('depart 12T07:05');
  });
});

it('says when the time has passed, also if that happens while it is open', () => {
  open('12T07:00');
  choose(/^Peak AM/);
  expect(saysPassed()).toBe(false);
  act(() => jest.advanceTimersByTime(60_000));
  expect(saysPassed()).toBe(true);
  choose('Tomorrow');
  expect(saysPassed()).toBe(false);
});
