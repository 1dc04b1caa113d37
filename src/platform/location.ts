import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { FIX_TIMEOUT_MS, type LocationFailure, type Locator } from '../services/location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

const OPTIONS = {
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: FIX_TIMEOUT_MS,
  // A train covers half a kilometre in this time. The library's default accepts a fix of any age.
  maximumAge: 20_000,
  // Google's dialog would ask the rider to share their location with Google. GPS alone will do.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

/** `failures` names the library's error codes. Any other means that no position was found. */
const locateWith =
  (failures: Record<number, LocationFailure>): Locator['locate'] =>
  () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ code }) => resolve(failures[code] ?? 'noFix'),
        OPTIONS,
      ),
    );

const onAndroid = (): Locator => ({
  canDeclineRationale: true,
  // A precise permission always comes with the approximate one.
  isPermitted: () => PermissionsAndroid.check(APPROXIMATE),
  async askPermission() {
    const answers = await PermissionsAndroid.requestMultiple([FINE, APPROXIMATE]);
    return Object.values(answers).includes('granted') ? 'granted' : 'denied';
  },
  locate: locateWith({ 1: 'denied', 2: 'off', 5: 'off' }),
  openSettings: failure =>
    failure === 'off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
});

function onIos(): Locator {
  // The library reads the permission only by asking, which shows no prompt once the rider has answered.
  let answered = false;
  const askPermission: Locator['askPermission'] = async () => {
    const answer = await Geolocation.requestAuthorization('whenInUse');
    if (answer === 'disabled') return 'off';
    answered = true;
    return answer === 'granted' ? 'granted' : 'denied';
  };
  return {
    // App Review rejects a rationale that can be left without the system's prompt (guideline 5.1.1).
    canDeclineRationale: false,
    isPermitted: async () => answered && (await askPermission()) === 'granted',
    askPermission,
    locate: locateWith({ 1: 'denied' }),
    openSettings: () => Linking.openSettings(),
  };
}

export const createLocator = (): Locator => (Platform.OS === 'android' ? onAndroid() : onIos());
