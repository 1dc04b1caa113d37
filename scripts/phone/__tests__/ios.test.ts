import { accessSync, constants, existsSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import app from '../../../app.json';
import { dependencies } from '../../../package.json';
import { LANGUAGES } from '../../../src/i18n';
import { darkColours, fonts, lightColours } from '../../../src/theme';
import { HERMES_FLAGS } from '../bundle';
import { readJson, readPlist, readStrings, readText, readXcodeProject } from './projectFiles';

const APP = 'ios/Sambung';
const ASSETS = `${APP}/Images.xcassets`;
const LOCATION_TEXT = 'NSLocationWhenInUseUsageDescription';
/** App Store Connect refuses an upload that links these calls with no purpose string (ITMS-90683). */
const LINKED_BUT_UNUSED = [
  ...['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationAlwaysUsageDescription'].map(key => [
    key,
    'react-native-geolocation-service/ios/LocationProvider.swift',
    'requestAlwaysAuthorization',
  ]),
  ['NSPhotoLibraryUsageDescription', 'react-native-fs/RNFSManager.m', 'PHAsset'],
];

const info = readPlist(`${APP}/Info.plist`);
const privacy = readPlist(`${APP}/PrivacyInfo.xcprivacy`);
const { objects } = readXcodeProject(`${APP}.xcodeproj/project.pbxproj`);
const only = kind => Object.values(objects).find(({ isa }) => isa === kind);
const target = only('PBXNativeTarget');
const phases = target.buildPhases.map(id => objects[id]);

/** The files that a build phase takes, from ios/. */
const filesOf = kind =>
  phases
    .find(({ isa }) => isa === kind)
    .files.map(id => objects[objects[id].fileRef])
    .flatMap(file => file.children?.map(id => objects[id].path) ?? file.path);

test('the app has its own name and id, and starts the component that index.js registers', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  const ids = objects[target.buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
  );
  expect(ids).toEqual(['id.sambung.app', 'id.sambung.app']);
  expect(readText(`${APP}/AppDelegate.swift`)).toContain(`withModuleName: "${app.name}"`);
});

test('the project refers to no object or file that is missing', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  expect(ids.filter(id => !objects[id])).toEqual([]);
  const files = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].flatMap(filesOf);
  expect(files.filter(file => !existsSync(`ios/${file}`))).toEqual([]);
});

test('the scene delegate that Info.plist names is compiled', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(filesOf('PBXSourcesBuildPhase')).toContain(`Sambung/${name}.swift`);
});

const [english, indonesian] = info.CFBundleLocalizations.map(language =>
  readStrings(`${APP}/${language}.lproj/InfoPlist.strings`),
);

test("each purpose string ships in each of the app's languages", () => {
  expect(info.CFBundleLocalizations).toEqual([...LANGUAGES].sort());
  expect(only('PBXProject').knownRegions).toEqual(expect.arrayContaining([...LANGUAGES]));
  expect(filesOf('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(LANGUAGES.map(language => `Sambung/${language}.lproj/InfoPlist.strings`)),
  );

  const purposes = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(english).toEqual(Object.fromEntries(purposes));
  expect(Object.keys(indonesian)).toEqual([LOCATION_TEXT, ...LINKED_BUT_UNUSED.map(([key]) => key)]);
  expect(purposes.filter(([key, text]) => (indonesian[key] ?? text) === text)).toEqual([]);
});

test('the one prompt that riders see says what their location is for', () => {
  expect(english[LOCATION_TEXT]).toContain('nearest');
  expect(indonesian[LOCATION_TEXT]).toContain('terdekat');
});

test.each(LINKED_BUT_UNUSED)('%s is there because %s calls %s', (key, source, call) => {
  expect(readText(`node_modules/${source}`)).toContain(call);
  expect(info[key]).toContain('never');
});

test('React Native is told the theme, under the name that it listens for, when the app comes to the front', () => {
  const [, name] = readText(`${APP}/SceneDelegate.swift`).match(/sceneDidBecomeActive.+Name\("(\w+)"/s);
  expect(readText('node_modules/react-native/React/Base/RCTConstants.m')).toContain(`@"${name}"`);
});

test("the only background work is background-fetch's default task", () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
});

test('cleartext has no exception', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test("the privacy manifest ships, denies tracking, and gives every library's reasons", () => {
  const reasonsOf = manifest =>
    manifest.NSPrivacyAccessedAPITypes.flatMap(api =>
      api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`),
    );
  const needed = Object.keys(dependencies)
    .flatMap(name =>
      ['ios', 'ios/Resources', 'apple', 'React/Resources'].map(
        folder => `node_modules/${name}/${folder}/PrivacyInfo.xcprivacy`,
      ),
    )
    .filter(existsSync)
    .flatMap(file => reasonsOf(readPlist(file)));
  expect(needed).not.toEqual([]);
  expect(reasonsOf(privacy)).toEqual(expect.arrayContaining(needed));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(filesOf('PBXResourcesBuildPhase')).toContain('Sambung/PrivacyInfo.xcprivacy');
});

test("the theme's fonts are linked from src/assets", () => {
  expect(filesOf('PBXResourcesBuildPhase')).toContain('../src/assets/fonts');
  expect(info.UIAppFonts).toEqual(Object.values(fonts).map(family => `fonts/${family}.otf`));
});

test.each([
  [info.UILaunchScreen.UIColorName, 'page'],
  [info.NSAccentColorName, 'accent'],
])("the colour %s is the theme's, in light and dark", (name, token) => {
  const colours = readJson(`${ASSETS}/${name}.colorset/Contents.json`).colors.map(
    ({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [appearances?.[0].value ?? 'light', `#${red}${green}${blue}`.replaceAll('0x', '')];
    },
  );
  expect(Object.fromEntries(colours)).toEqual({ light: lightColours[token], dark: darkColours[token] });
});

const imagesOf = set =>
  readJson(`${ASSETS}/${set}/Contents.json`).images.map(({ filename }) => {
    const { width, height, alpha } = PNG.sync.read(readFileSync(`${ASSETS}/${set}/${filename}`));
    return { width, height, alpha };
  });

test('the icon is as the App Store wants it', () => {
  expect(imagesOf('AppIcon.appiconset')).toEqual([{ width: 1024, height: 1024, alpha: false }]);
});

test("the launch screen's mark lets either ground through", () => {
  expect(imagesOf(`${info.UILaunchScreen.UIImageName}.imageset`)).toMatchObject([
    { alpha: true },
    { alpha: true },
  ]);
});

test('the dataset is built before the bundle, and the version is written last', () => {
  const scripts = phases.map(phase => phase.shellScript ?? '').join('');
  expect(scripts).toMatch(/build-dataset\.sh.+react-native-xcode\.sh.+finish-info-plist\.sh/s);
  expect(phases.at(-1).inputPaths).toEqual(['$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)']);
  expect(info.CFBundleShortVersionString).toBeUndefined();
});

test('Hermes is given the flags that the bytecode is measured with', () => {
  const settings = readText('ios/.xcode.env');
  expect(settings).toContain('export SOURCEMAP_FILE=');
  const [, wrapper] = settings.match(/export HERMES_CLI_PATH="\$SRCROOT(.+)"/);
  const [, compiler, flags] = readText(`ios${wrapper}`).match(/exec "\$SRCROOT(.+)" (.+) "\$@"/);
  for (const program of [wrapper, compiler]) accessSync(`ios${program}`, constants.X_OK);
  expect(['-O', '-output-source-map', ...flags.split(' ')]).toEqual(HERMES_FLAGS);
});
