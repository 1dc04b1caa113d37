import { X509Certificate } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { rootCertificates } from 'node:tls';
import { parseEnv } from 'node:util';
import app from '../../../app.json';
import { dependencies, version } from '../../../package.json';
import { LANGUAGES } from '../../../src/i18n';
import { darkColours, fonts, lightColours } from '../../../src/theme';
import { HERMES_FLAGS } from '../bundle';
import { readText, readXml } from './projectFiles';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const manifest = readXml(`${MAIN}/AndroidManifest.xml`, 'manifest');
const [application] = manifest.application;
const buildScript = readText('android/app/build.gradle');
const activity = readText(`${MAIN}/java/id/sambung/app/MainActivity.kt`);

const resources = file => readXml(`${RES}/${file}.xml`, 'resources');
/** `reference` is as the manifest gives it, such as "@xml/backup_rules". */
const readResource = (reference, tag, variant = 'main') =>
  readXml(`android/app/src/${variant}/res/${reference.slice(1)}.xml`, tag);
const byName = elements => Object.fromEntries(elements.map(element => [element.name, element['#text']]));
const permissionsOf = (root, node) =>
  (root['uses-permission'] ?? []).filter(use => use.node === node).map(use => use.name.split('.').pop());

test('the app has its own name and id, and starts the component that index.js registers', () => {
  expect(byName(resources('values/strings').string).app_name).toBe(app.displayName);
  expect(buildScript).toContain('applicationId = "id.sambung.app"');
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
});

test('the version is that of package.json, and fits a version code', () => {
  expect(buildScript).not.toMatch(/version(Name|Code)[ =]+["\d]/);
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('it asks only for the permissions that it uses', () => {
  expect(permissionsOf(manifest).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('each permission that a library merges in is either asked for or removed', () => {
  const merged = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(file => permissionsOf(readXml(file, 'manifest')));
  expect(merged).not.toEqual([]);
  expect([...permissionsOf(manifest), ...permissionsOf(manifest, 'remove')]).toEqual(
    expect.arrayContaining(merged),
  );
});

test('a backup or a new phone gets the records and no files, on every version of Android', () => {
  expect(application.allowBackup).toBe('true');
  const rules = readResource(application.dataExtractionRules, 'data-extraction-rules');
  const beforeAndroid12 = readResource(application.fullBackupContent, 'full-backup-content');
  for (const rule of [rules['cloud-backup'][0], rules['device-transfer'][0], beforeAndroid12]) {
    expect(rule).toEqual({ include: [{ domain: 'database', path: '.' }] });
  }
});

test('nothing asks what led to the install', () => {
  expect(buildScript).toContain('exclude(group: "com.android.installreferrer")');
});

test.each([
  ['main', 'false'],
  ['debug', 'true'],
])(
  "%s trusts the system's roots and Let's Encrypt's, and cleartext is %s",
  (variant, cleartextTrafficPermitted) => {
    expect(readResource(application.networkSecurityConfig, 'network-security-config', variant)).toEqual({
      'base-config': [
        {
          cleartextTrafficPermitted,
          'trust-anchors': [{ certificates: [{ src: 'system' }, { src: '@raw/isrg_root_x1' }] }],
        },
      ],
    });
  },
);

test("the added root is the ISRG Root X1 of Mozilla's list, which Node carries", () => {
  const real = rootCertificates
    .map(pem => new X509Certificate(pem))
    .find(({ subject }) => subject.endsWith('CN=ISRG Root X1'));
  expect(readText(`${RES}/raw/isrg_root_x1.pem`)).toBe(real.toString());
});

test.each([
  'react-native-fs/android/src/main/java/com/rnfs/Downloader.java',
  'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/OkHttpClientProvider.kt',
])('%s leaves trust to the system, and so to that configuration', source => {
  expect(readText(`node_modules/${source}`)).not.toMatch(/SSLSocketFactory|TrustManager/i);
});

test('no key or password is in the project, and a release never takes the debug key', () => {
  expect(buildScript).not.toMatch(/Password[ =]+["']|signingConfigs\.debug|\.keystore|\.jks/);
  expect(readText('android/gradle.properties')).not.toContain('SAMBUNG_');
});

test('a release bundles afresh, and only after the guard', () => {
  expect(buildScript).toContain('"scripts/guardRelease.ts"');
  expect(buildScript).toMatch(
    /BundleHermesCTask\)[^}]+dependsOn\(guardRelease\)[^}]+upToDateWhen \{ false \}/,
  );
});

test('Hermes is given the flags that the bytecode is measured with', () => {
  expect(JSON.parse(buildScript.match(/hermesFlags = (.+)/)[1])).toEqual(HERMES_FLAGS);
});

test('it runs on Hermes, from edge to edge', () => {
  expect(parseEnv(readText('android/gradle.properties'))).toMatchObject({
    hermesEnabled: 'true',
    edgeToEdgeEnabled: 'true',
  });
});

test('the launch screen and react-native-screens are set up before the activity is created', () => {
  expect(activity).toMatch(/installSplashScreen\(\).+RNScreensFragmentFactory\(\).+super\.onCreate/s);
});

test.each([
  ['values', lightColours],
  ['values-night', darkColours],
])("the colours in %s are the theme's", (folder, { page, accent }) => {
  expect(byName(resources(`${folder}/colors`).color)).toEqual({ page, accent });
});

test("the launch screen and the window behind the app both have the page's colour", () => {
  const [running, launch] = resources('values/themes').style;
  expect(application.activity[0].theme).toBe(`@style/${launch.name}`);
  expect(byName(launch.item)).toMatchObject({
    windowSplashScreenBackground: '@color/page',
    postSplashScreenTheme: `@style/${running.name}`,
  });
  expect(byName(running.item)['android:windowBackground']).toBe('@color/page');
});

test('the icon is adaptive, with a monochrome layer', () => {
  const icon = readXml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`, 'adaptive-icon');
  for (const layer of ['background', 'foreground', 'monochrome']) {
    expect(readResource(icon[layer][0].drawable, 'vector').width).toBe('108dp');
  }
});

test('every file that the manifest and the themes refer to exists', () => {
  const files = readdirSync(RES, { recursive: true }).map(file =>
    file.replace(/^([a-z]+).*[\\/](\w+)\.\w+$/, '@$1/$2'),
  );
  const text = readText(`${MAIN}/AndroidManifest.xml`) + readText(`${RES}/values/themes.xml`);
  expect(files).toEqual(expect.arrayContaining(text.match(/@(drawable|mipmap|xml)\/\w+/g)));
});

test("the assets are the theme's fonts and their licence", () => {
  expect(buildScript).toContain('assets.srcDir(new File(appRoot, "src/assets"))');
  expect(readdirSync('src/assets').filter(name => !name.startsWith('.'))).toEqual(['fonts']);
  expect(readdirSync('src/assets/fonts')).toEqual(
    expect.arrayContaining(['LICENSE.txt', ...Object.values(fonts).map(family => `${family}.otf`)]),
  );
});

test("the system offers the app's languages", () => {
  const { locale } = readXml(`${RES}/xml/locale_config.xml`, 'locale-config');
  expect(locale.map(({ name }) => name)).toEqual([...LANGUAGES].sort());
});
