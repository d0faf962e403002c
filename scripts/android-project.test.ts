import {basename, dirname} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {expect, test} from 'vitest';
import {
  appText,
  captured,
  deviceCode,
  filesUnder,
  missingPaths,
  pageColors,
} from './phone-project-files';

const MAIN = 'android/app/src/main';
const gradle = appText('android/app/build.gradle');
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(appText(MAIN, 'AndroidManifest.xml'), true);

const permissions = (removed: boolean) =>
  manifest['uses-permission']
    .filter(entry => (entry.node === 'remove') === removed)
    .map(entry => entry.name.replace('android.permission.', ''));

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'each path in %s exists',
  name => {
    const file = `android/${name}`;
    const paths = captured(appText(file), /"(\.\.\/[^"]*)"/g);
    expect(paths.length).toBeGreaterThan(0);
    expect(missingPaths(dirname(file), paths)).toEqual([]);
  },
);

test('the manifest holds what the code asks for, and what reminders need', () => {
  expect(permissions(false).sort()).toEqual(
    [
      ...captured(deviceCode(), /PERMISSIONS\.ANDROID\.(\w+)/g),
      ...['INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE'],
      ...['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
    ].sort(),
  );
  expect(permissions(true)).toContain('SCHEDULE_EXACT_ALARM');
});

test('no library brings a permission that the manifest has not ruled on', () => {
  const {dependencies} = JSON.parse(appText('package.json'));
  const merged = Object.keys(dependencies)
    .map(name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => missingPaths('.', [file]).length === 0)
    .flatMap(file => captured(appText(file), /"android\.permission\.(\w+)"/g));

  expect(merged).toContain('USE_BIOMETRIC');
  expect([...permissions(false), ...permissions(true)]).toEqual(
    expect.arrayContaining(merged),
  );
});

test('each resource that the XML or the code names exists', () => {
  const files = filesUnder(`${MAIN}/res`, /\.xml$/);
  const xml = [...files, `${MAIN}/AndroidManifest.xml`]
    // The template's text field drawable is built from AppCompat's own.
    .filter(file => !file.includes('rn_edit_text'))
    .map(file => appText(file))
    .join('\n');
  const defined = [
    ...files.map(
      file =>
        `${basename(dirname(file)).split('-')[0]}/${basename(file, '.xml')}`,
    ),
    ...[...xml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];
  const [smallIcon] = captured(deviceCode(), /smallIcon: '(\w+)'/g);
  const named = [...captured(xml, /[">]@(\w+\/\w+)/g), `drawable/${smallIcon}`];

  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('the name, icon and backgrounds agree with the app', () => {
  const values = (folder, name) => appText(MAIN, 'res', folder, `${name}.xml`);
  const [glove] = captured(appText('src/assets/logo.svg'), / d="([^"]+)"/g);

  expect(values('values', 'strings')).toContain('"app_name">Бокс-клуб<');
  expect(values('values-kk', 'strings')).toContain('"app_name">Бокс клубы<');
  expect(values('values', 'strings')).toContain(`>${glove}<`);
  expect(
    ['values', 'values-night'].flatMap(folder =>
      captured(values(folder, 'colors'), /"page">([^<]+)/g),
    ),
  ).toEqual(pageColors());
});

test('a release has no debug key, no clear text and no backup', () => {
  expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  expect(gradle).toContain('task.dependsOn(checkReleaseSettings)');
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});

test('the Maps key reaches the manifest from the settings', () => {
  expect(manifest.application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${mapsKey}',
  });
  expect(gradle).toContain('["mapsKey"] = project.env.get("MAPS_KEY_ANDROID")');
});

test('the QR model ships inside the app', () => {
  const flag = 'VisionCamera_enableCodeScanner';
  expect(appText('android/gradle.properties')).toContain(`\n${flag}=true\n`);
  expect(
    appText('../node_modules/react-native-vision-camera/android/build.gradle'),
  ).toContain(flag);
});
