import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import {expect, onTestFinished, test} from 'vitest';
import {
  APP_ID,
  appText,
  captured,
  deviceCode,
  filesUnder,
  inApp,
  missingPaths,
  pageColors,
} from './phone-project-files';

const ASSETS = 'ios/BoxingClub/Images.xcassets';
const project = appText('ios/BoxingClub.xcodeproj/project.pbxproj');
const podfile = appText('ios/Podfile');
const info = plist.parse(appText('ios/BoxingClub/Info.plist'));

test('each path in the Xcode project and the Podfile exists', () => {
  const paths = [
    ...captured(project, /path = "?([^";]+)"?; sourceTree = "<group>"/g),
    ...captured(project, /(?:INFOPLIST_FILE|BRIDGING_HEADER) = ([^;]+);/g),
    ...captured(project, /\$SRCROOT\/([\w.-]+)/g),
    ...captured(podfile, /:path => '([^']+)'/g),
    ...captured(podfile, /^node_require\('([^']+)'/gm).map(
      script => `../../node_modules/${script}`,
    ),
    // CocoaPods writes these.
  ].filter(path => !path.startsWith('Target Support Files'));

  expect(paths).toContain('BoxingClub/kk.lproj/InfoPlist.strings');
  expect(missingPaths('ios', paths)).toEqual([]);
});

test('each object that the Xcode project refers to is defined once', () => {
  const defined = captured(project, /^\t\t([0-9A-F]{24})\b.* = \{/gm);
  const used = new Set(captured(project, /\b([0-9A-F]{24})\b/g));
  expect(defined.sort()).toEqual([...used].sort());
});

test('each permission that the code asks for has its handler and reason', () => {
  const asked = captured(deviceCode(), /PERMISSIONS\.IOS\.(\w+)/g).map(name =>
    name.replace(/([A-Z])([A-Z]*)_?/g, (_, a, b) => a + b.toLowerCase()),
  );
  const [handlers] = captured(podfile, /setup_permissions\(\[(.*)\]\)/g);

  expect(captured(handlers, /'(\w+)'/g).sort()).toEqual(
    [...asked, 'Notifications'].sort(),
  );
  expect(
    Object.keys(info)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(
    [...asked, 'PhotoLibrary', 'LocationAlwaysAndWhenInUse']
      .map(name => `NS${name}UsageDescription`)
      .sort(),
  );
});

test('the location library has the reasons that its README asks for', () => {
  const [sentence] = captured(
    appText('../node_modules/@react-native-community/geolocation/README.md'),
    /You need to include (.+?) in `Info\.plist`/g,
  );
  expect(Object.keys(info)).toEqual(
    expect.arrayContaining(captured(sentence, /`(\w+)`/g)),
  );
  // With this one the library would ask to follow the member in the background.
  expect(info).not.toHaveProperty('NSLocationAlwaysUsageDescription');
});

test("every pod target is raised to the app's oldest iOS, resource bundles too", () => {
  const [oldest] = captured(
    appText('../node_modules/react-native/scripts/cocoapods/helpers.rb'),
    /min_ios_version_supported\s+return '([\d.]+)'/g,
  );
  expect(
    new Set(captured(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g)),
  ).toEqual(new Set([oldest]));

  const afterReactNative = podfile.split('react_native_post_install(')[1];
  expect(afterReactNative).toContain('installer.pods_project.targets');
  expect(afterReactNative).toContain(
    "settings['IPHONEOS_DEPLOYMENT_TARGET'] = min_ios_version_supported",
  );
});

test('the scene that the manifest names makes the window and starts React Native', () => {
  const {UIApplicationSupportsMultipleScenes, UISceneConfigurations} =
    info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [module, name] = scene.UISceneDelegateClassName.split('.');
  const delegate = appText(`ios/BoxingClub/${name}.swift`);

  expect(UIApplicationSupportsMultipleScenes).toBe(false);
  expect(module).toBe('$(PRODUCT_MODULE_NAME)');
  expect(delegate).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
  // A window that belongs to no scene is never shown.
  expect(delegate).toMatch(/UIWindow\(windowScene: [^]+startReactNative\(/);
  expect(delegate).toContain('appDelegate.window = window');
  expect(appText('ios/BoxingClub/AppDelegate.swift')).not.toMatch(
    /UIWindow\(|startReactNative/,
  );
});

test('each Swift file is compiled', () => {
  expect(captured(project, /\/\* (\S+) in Sources \*\/,/g).sort()).toEqual(
    filesUnder('ios/BoxingClub', /\.swift$/)
      .map(file => basename(file))
      .sort(),
  );
});

test('the name and each reason are in Russian and in Kazakh', () => {
  const strings = language =>
    Object.fromEntries(
      [
        ...appText(
          `ios/BoxingClub/${language}.lproj/InfoPlist.strings`,
        ).matchAll(/^"(\w+)" = "(.+)";$/gm),
      ].map(([, key, text]) => [key, text]),
    );
  const [ru, kk] = [strings('ru'), strings('kk')];

  for (const key of Object.keys(info)) {
    if (/UsageDescription|DisplayName/.test(key)) {
      expect(ru[key], key).toBe(info[key]);
      expect(kk[key], key).toMatch(/[а-я]/);
      expect(kk[key], key).not.toBe(ru[key]);
    }
  }
  expect(kk.CFBundleDisplayName).toBe('Бокс клубы');
});

test('the fonts, translations and privacy manifest are copied into the app', () => {
  const fonts = filesUnder('src/assets/fonts', /\.ttf$/).map(file =>
    basename(file),
  );
  expect(info.UIAppFonts).toEqual(fonts.sort());
  expect(captured(project, /\/\* (\S+) in Resources \*\/,/g)).toEqual(
    expect.arrayContaining([
      ...fonts,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('it has our id, stays upright and allows no arbitrary clear text', () => {
  expect(captured(project, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g)).toEqual([
    APP_ID,
    APP_ID,
  ]);
  expect(info).toMatchObject({
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    NSAppTransportSecurity: {NSAllowsArbitraryLoads: false},
  });
});

test('the icon suits the App Store, and the background suits the app', async () => {
  const icon = inApp(ASSETS, 'AppIcon.appiconset/icon.png');
  expect(await sharp(icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
  const {colors} = JSON.parse(appText(ASSETS, 'Page.colorset/Contents.json'));
  expect(
    colors.map(({color: {components}}) =>
      `#${components.red}${components.green}${components.blue}`
        .replaceAll('0x', '')
        .toLowerCase(),
    ),
  ).toEqual(pageColors());
});

test.each([
  ['Release', '#define SERVER_URL  https://club.example', 0],
  ['Release', '#define SERVER_URL  http://club.example', 1],
  ['Release', '#define SERVER_URL  https://', 1],
  ['Release', '#define SERVER_URL  ', 1],
  ['Release', '', 1],
  ['Debug', '', 0],
])('a %s build with "%s" exits with %i', (CONFIGURATION, header, status) => {
  const BUILD_DIR = mkdtempSync(join(tmpdir(), 'ios-build-'));
  onTestFinished(() => rmSync(BUILD_DIR, {recursive: true}));
  writeFileSync(join(BUILD_DIR, 'GeneratedInfoPlistDotEnv.h'), header);

  const check = spawnSync('sh', [inApp('ios/check-release-settings.sh')], {
    env: {...process.env, CONFIGURATION, BUILD_DIR},
  });
  expect(check.status).toBe(status);
});
