import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {expect, test} from 'vitest';
import {
  APP_ID,
  appText,
  captured,
  deviceCode,
  inApp,
} from './phone-project-files';

test('every package with native code autolinks on both platforms', () => {
  const cli = inApp('../node_modules/react-native/cli.js');
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config'], {
      cwd: inApp(),
      encoding: 'utf8',
    }),
  );
  const {dependencies} = JSON.parse(appText('package.json'));
  const native = Object.keys(dependencies).filter(name =>
    existsSync(inApp('../node_modules', name, 'android')),
  );

  expect(native).toContain('react-native-vision-camera');
  expect(Object.keys(config.dependencies).sort()).toEqual(native.sort());
  for (const name of native) {
    const {android, ios} = config.dependencies[name].platforms;
    expect(existsSync(android.sourceDir), name).toBe(true);
    expect(existsSync(ios.podspecPath), name).toBe(true);
  }
  expect(config.project.android.applicationId).toBe(APP_ID);
  expect(config.project.ios.xcodeProject.name).toMatch(/^BoxingClub\./);
});

test('both phones start the component that index.js registers', () => {
  const {name} = JSON.parse(appText('app.json'));
  expect(
    appText('android/app/src/main/java/kz/boxingclub/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
  expect(appText('ios/BoxingClub/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test("both phones carry the package's version", () => {
  const {version} = JSON.parse(appText('../package.json'));
  const gradle = appText('android/app/build.gradle');
  const project = appText('ios/BoxingClub.xcodeproj/project.pbxproj');
  const [build] = captured(gradle, /versionCode (\d+)/g);

  expect([
    ...captured(gradle, /versionName "(.+)"/g),
    ...captured(project, /MARKETING_VERSION = (.+);/g),
  ]).toEqual([version, version, version]);
  expect(captured(project, /CURRENT_PROJECT_VERSION = (\d+);/g)).toEqual([
    build,
    build,
  ]);
});

test('the example settings are exactly those that the code reads', () => {
  expect(captured(appText('.env.example'), /^(\w+)=/gm).sort()).toEqual(
    captured(deviceCode(), /\bConfig\.([A-Z_]+)/g).sort(),
  );
});
