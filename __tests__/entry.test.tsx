import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import Geolocation from 'react-native-geolocation-service';
import app from '../app.json';
import { i18n } from '../src/i18n';

const registration = jest.spyOn(AppRegistry, 'registerComponent');
const complaints = jest.spyOn(console, 'error');
require('../index');
const [, provideRoot] = registration.mock.calls.find(([name]) => name === app.name);

jest.useFakeTimers({ now: new Date('2027-01-12T07:00+07:00') });
const user = userEvent.setup();
const tap = async label => user.press((await screen.findAllByRole('button', { name: label }))[0]);

async function launch() {
  const Root = provideRoot();
  render(<Root />);
  await screen.findByRole(global.PHONE === 'ios' ? 'button' : 'tab', { name: 'Plan' });
}

async function choose(row, station) {
  await tap(row);
  await user.paste(screen.getByPlaceholderText(i18n.t('stations.hint')), station);
  await tap(new RegExp(`^${station}[ ,]`));
}

afterEach(() => expect(complaints).not.toHaveBeenCalled());

test("React Native's files are this platform's own", () => {
  expect(Platform.OS).toBe(global.PHONE);
});

test('a fresh install plans a journey in airplane mode', async () => {
  await launch();
  await choose(/^From:/, 'Bogor');
  await choose(/^To:/, 'Blok M');
  await tap('Find route');

  expect(await screen.findByRole('button', { name: /^≈?07:\d\d, Board at Bogor/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^≈?0[89]:\d\d, Get off at Blok M/ })).toBeOnTheScreen();
});

test("the nearest station is found after this platform's own prompt", async () => {
  const prompts = {
    android: jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    }),
    ios: Geolocation.requestAuthorization.mockResolvedValue('granted'),
  };
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: -6.2265, longitude: 106.8585 } }),
  );

  await launch();
  await tap('Nearest station');
  await screen.findByText('Use your location?');
  expect(screen.queryAllByRole('button', { name: 'Not now' })).toHaveLength(global.PHONE === 'ios' ? 0 : 1);
  await tap('Continue');

  expect(await screen.findByRole('heading', { name: 'Tebet' })).toBeOnTheScreen();
  expect(Object.keys(prompts).filter(os => prompts[os].mock.calls.length > 0)).toEqual([global.PHONE]);
});

test('the weekly check uses no alarm, whose permissions the manifest removes, and finishes its task', async () => {
  await launch();
  screen.unmount();
  expect(BackgroundFetch.configure.mock.lastCall[0].forceAlarmManager).toBeUndefined();

  const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  await headlessTask({ taskId: 'weekly', timeout: false });
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('weekly');
});
