import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { beforeAll, describe, expect, it } from 'vitest';

import { WIDGET_NAME } from '~/lib/widgetContent';

import { MOBILE_DIRECTORY, runExpo } from './expoCli';
import { REPOSITORY_DIRECTORY } from '../../../dev/environment';

const ANDROID_SOURCE_PATH = 'android/app/src/main';
const SHORTCUT_LINKS = ['spoorbook://identify', 'spoorbook://dex'];

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(relativePath: string) {
  return parsePlist(readProjectFile(`ios/${relativePath}`));
}

function readAndroidXml(relativePath: string) {
  return XML.parseXMLAsync(readProjectFile(`${ANDROID_SOURCE_PATH}/${relativePath}`));
}

beforeAll(async () => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'spoorbook-prebuild-'));
  projectDirectory = path.join(rootDirectory, 'mobile');
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(rootDirectory, 'node_modules'),
  );
  writeFileSync(
    path.join(rootDirectory, '.env'),
    'GOOGLE_MAPS_IOS_API_KEY=ios-key\nGOOGLE_MAPS_ANDROID_API_KEY=android-key\n',
  );
  await runExpo(projectDirectory, ['prebuild', '--no-install'], {
    GOOGLE_MAPS_IOS_API_KEY: undefined,
    GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  });
  return () => rmSync(rootDirectory, { recursive: true });
});

it.each(['apple', 'android'])('does not link expo-sqlite on %s', (platform) => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'search', '--platform', platform, '--json'],
    { cwd: MOBILE_DIRECTORY, encoding: 'utf8' },
  );
  const moduleNames = Object.keys(JSON.parse(output));

  expect(moduleNames).toContain('expo-camera');
  expect(moduleNames).not.toContain('expo-sqlite');
});

describe('the Android project', () => {
  const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, ANDROID_SOURCE_PATH, 'AndroidManifest.xml'),
    );
  });

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return (manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it('declares only the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it.each(['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'keeps libraries from adding %s',
    (permission) => expect(listPermissions('remove')).toContain(permission),
  );

  it('turns backups off', () => {
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(await readAndroidXml('res/xml/data_extraction_rules.xml')).toMatchObject({
      'data-extraction-rules': { [section]: [{ exclude }] },
    });
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('receives images and PDFs through %s', (actionName) => {
    const filter = getMainActivityOrThrow(manifest)['intent-filter']?.find(
      ({ action }) => action?.[0]?.$['android:name'] === `android.intent.action.${actionName}`,
    );
    expect(filter?.data?.map(({ $ }) => $['android:mimeType'])).toEqual([
      'image/*',
      'application/pdf',
    ]);
  });

  it('discards a redelivered intent before the libraries read it', () => {
    expect(readProjectFile(`${ANDROID_SOURCE_PATH}/java/app/spoorbook/MainActivity.kt`)).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
    );
  });

  it('handles spoorbook:// links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('spoorbook');
  });

  it('registers shortcuts.xml with the launcher activity', () => {
    expect(getMainActivityOrThrow(manifest)).toHaveProperty('meta-data', [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  it('binds each shortcut to its link and to the App Action', async () => {
    const capability = 'actions.intent.OPEN_APP_FEATURE';
    const { shortcuts } = await readAndroidXml('res/xml/shortcuts.xml');
    expect(shortcuts).toMatchObject({
      capability: [{ $: { 'android:name': capability } }],
      shortcut: SHORTCUT_LINKS.map((link) => ({
        intent: [
          { $: { 'android:data': link, 'android:targetClass': 'app.spoorbook.MainActivity' } },
        ],
        'capability-binding': [{ $: { 'android:key': capability } }],
      })),
    });
  });

  it('declares the widget under the name that the app updates', () => {
    expect(getMainApplicationOrThrow(manifest).receiver).toMatchObject([
      { $: { 'android:name': `.widget.${WIDGET_NAME}` } },
    ]);
  });

  it('updates the widget every hour', async () => {
    expect(await readAndroidXml('res/xml/widgetprovider_dexwidget.xml')).toMatchObject({
      'appwidget-provider': { $: { 'android:updatePeriodMillis': '3600000' } },
    });
  });

  it.each([
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
  ])('has %s', (fileName) => {
    expect(existsSync(path.join(projectDirectory, ANDROID_SOURCE_PATH, 'res', fileName))).toBe(
      true,
    );
  });

  it('takes the Google Maps key from the root .env', () => {
    expect(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBe(
      'android-key',
    );
  });
});

describe('the iOS project', () => {
  const TARGET_SOURCES = {
    Spoorbook: ['AppDelegate.swift', 'BackupExclusion.swift', 'SpoorbookIntents.swift'],
    ExpoWidgetsTarget: [`${WIDGET_NAME}.swift`],
    'expo-sharing-extension': ['ShareIntoViewController.swift'],
  };

  const readInfoPlist = () => readPlist('Spoorbook/Info.plist');

  function listSourceFileNames(targetName: string): string[] {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    return target.buildPhases
      .flatMap(({ value }) => project.hash.project.objects.PBXSourcesBuildPhase[value]?.files ?? [])
      .map(({ comment }) => comment.replace(' in Sources', ''));
  }

  it.each(Object.entries(TARGET_SOURCES))('compiles the sources of %s', (targetName, fileNames) => {
    expect(listSourceFileNames(targetName)).toEqual(expect.arrayContaining(fileNames));
  });

  it.each(Object.keys(TARGET_SOURCES))('gives %s only the app group entitlement', (targetName) => {
    expect(readPlist(`${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.app.spoorbook'],
    });
  });

  it('describes no microphone, motion or background location use', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      // A build phase of expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('asks for reduced location accuracy', () => {
    expect(readInfoPlist()).toHaveProperty('NSLocationDefaultAccuracyReduced', true);
  });

  it('permits only the background processing task', () => {
    expect(readInfoPlist()).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('handles spoorbook:// links', () => {
    expect(IOSConfig.Scheme.getSchemesFromPlist(readInfoPlist())).toContain('spoorbook');
  });

  it('binds each quick action to its link', () => {
    expect(readInfoPlist()).toMatchObject({
      UIApplicationShortcutItems: SHORTCUT_LINKS.map((url) => ({
        UIApplicationShortcutItemUserInfo: { url },
      })),
    });
  });

  it('binds each App Intent to its link', () => {
    const source = readProjectFile('ios/Spoorbook/SpoorbookIntents.swift');
    expect(source.match(/spoorbook:\/\/\w+/g)).toEqual(SHORTCUT_LINKS);
  });

  it('offers the share extension for images and PDFs', () => {
    expect(readPlist('expo-sharing-extension/Info.plist')).toHaveProperty(
      'NSExtension.NSExtensionAttributes.NSExtensionActivationRule',
      expect.stringMatching(/"public\.image".*"com\.adobe\.pdf"/),
    );
  });

  it('excludes its data from backups before React Native starts', () => {
    expect(readProjectFile('ios/Spoorbook/AppDelegate.swift')).toMatch(
      /excludeAppDataFromBackup\(\).*startReactNative/s,
    );
  });

  it('declares the app group and no tracking in the privacy manifest', () => {
    expect(readPlist('Spoorbook/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ]),
    });
  });

  it('starts Google Maps with the key from the root .env', () => {
    expect(readProjectFile('ios/Podfile')).toContain('react-native-maps/Google');
    expect(readProjectFile('ios/Spoorbook/AppDelegate.swift')).toContain(
      'provideAPIKey("ios-key")',
    );
  });
});
