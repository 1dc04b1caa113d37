import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocator } from '../location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

function locatorOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createLocator();
}

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])('takes Android’s precise "%s" and approximate "%s" as %s', async (fine, coarse, expected) => {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, name.includes('FINE') ? fine : coarse])),
    );
  expect(await locatorOn('android').askPermission()).toBe(expected);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'off'],
])('takes iOS’s "%s" as %s', async (answer, expected) => {
  Geolocation.requestAuthorization.mockResolvedValue(answer);
  const locator = locatorOn('ios');
  expect([await locator.isPermitted(), await locator.askPermission(), await locator.isPermitted()]).toEqual([
    false,
    expected,
    expected === 'granted',
  ]);
});

// The codes are those of the library's LocationError, in Java and in Swift.
it.each([
  ['android', { 1: 'denied', 2: 'off', 3: 'noFix', 4: 'noFix', 5: 'off', '-1': 'noFix' }],
  ['ios', { 1: 'denied', 2: 'noFix', 3: 'noFix' }],
])('names each error code on %s', async (os, failures) => {
  for (const [code, failure] of Object.entries(failures)) {
    Geolocation.getCurrentPosition.mockImplementation((_, fail) => fail({ code: Number(code), message: '' }));
    expect(await locatorOn(os).locate()).toBe(failure);
  }
});

it('asks for a fresh fix within 15 s, and keeps only its place', async () => {
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: -6.2, longitude: 106.8, accuracy: 9 }, timestamp: 1 }),
  );
  expect(await locatorOn('android').locate()).toEqual({ lat: -6.2, lon: 106.8 });
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 20_000,
  });
});

it('on iOS, shows no prompt to read the permission, and sees it granted later in the settings', async () => {
  const locator = locatorOn('ios');
  Geolocation.requestAuthorization.mockReset().mockResolvedValue('denied');
  await locator.isPermitted();
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  await locator.askPermission();
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  expect(await locator.isPermitted()).toBe(true);
});
