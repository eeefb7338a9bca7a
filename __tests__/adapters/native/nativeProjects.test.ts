import { existsSync, readFileSync } from 'node:fs';
import { displayName, name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { ANDROID_NOTIFICATION_DEFAULTS } from '../../../src/adapters/native/androidNotification';
import { DEFAULT_THEME_ID } from '../../../src/lib/settings/settings';
import { PALETTES } from '../../../src/styles/palettes';
import { fonts } from '../../../src/styles/tokens';

const ANDROID_MAIN = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/com/sunnyroutefinder`;
const IOS_APP = 'ios/SunnyRouteFinder';
const { light, dark } = PALETTES[DEFAULT_THEME_ID];

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

describe('Android', () => {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const gradle = readText('android/app/build.gradle');

  test('renders the component that the entry points register', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('loads the debug entry from Metro', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/index"',
    );
  });

  test('declares only the permissions in use', () => {
    expect(findAll(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
    ]);
  });

  test('replaces the type of the Notifee service with location', () => {
    expect(manifest).toMatch(
      /core\.ForegroundService"[^>]*Type="location"\s+tools:replace="android:foregroundServiceType"/,
    );
  });

  test('disables cloud backup and device transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('@xml/data_extraction_rules');
  });

  test('signs only the debug build with the debug key', () => {
    expect(findAll(gradle, /(\w+) \{[^{}]*signingConfigs\.debug/g)).toEqual([
      'debug',
    ]);
  });

  test('has the icon that notifications name', () => {
    const { smallIcon } = ANDROID_NOTIFICATION_DEFAULTS;

    expect(
      existsSync(`${ANDROID_MAIN}/res/drawable-xxhdpi/${smallIcon}.png`),
    ).toBe(true);
  });

  test.each([
    ['values', light],
    ['values-night', dark],
  ])('launches on the palette background in %s', (directory, palette) => {
    expect(readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`)).toContain(
      `"launch_background">${palette.background}<`,
    );
  });
});

describe('iOS', () => {
  const infoPlist = readText(`${IOS_APP}/Info.plist`);
  const project = readText(`${IOS_APP}.xcodeproj/project.pbxproj`);
  const appDelegate = readText(`${IOS_APP}/AppDelegate.swift`);

  test('renders the component that the entry points register', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test('loads the debug entry only in debug builds', () => {
    expect(appDelegate).toMatch(/#if DEBUG\s+[^#]*"dev\/index"/);
    expect(findAll(project, /ENTRY_FILE = [^}]*\};\s+name = (\w+)/g)).toEqual([
      'Debug',
    ]);
  });

  test('shows the display name of app.json', () => {
    expect(infoPlist).toContain(`<string>${displayName}</string>`);
  });

  test('has the version of package.json', () => {
    expect(findAll(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('has the location background mode', () => {
    expect(infoPlist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>location</,
    );
  });

  test('has only the usage descriptions that its libraries need', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['LocationAccuracy', 'LocationWhenInUse'])",
    );
    expect(findAll(infoPlist, /<key>(\w+UsageDescription\w*)</g)).toEqual([
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
      // App Store Connect requires it, because react-native-share links the Photos framework.
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('names a scene delegate that exists', () => {
    const [className] = findAll(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

    expect(appDelegate).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test.each(Object.values(fonts))('bundles and registers %s', fontFamily => {
    expect(project).toContain(`${fontFamily}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  });

  test('launches on the palette background', () => {
    const { colors } = JSON.parse(
      readText(
        `${IOS_APP}/Images.xcassets/LaunchBackground.colorset/Contents.json`,
      ),
    ) as { colors: { color: { components: Record<string, string> } }[] };

    const hexColors = colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );

    expect(hexColors).toEqual([light.background, dark.background]);
  });
});
