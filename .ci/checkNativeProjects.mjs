// Checks what `expo prebuild` generates. Run with `node --test` from the repository root.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { NativeProject } from './nativeProject.mjs';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const EXPECTED_IMAGES = [
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'ios/Cocuyo/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Cocuyo/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cocuyo-prebuild-'));
symlinkSync(path.resolve('node_modules'), path.join(temporaryDirectory, 'node_modules'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

const releaseProject = new NativeProject('apps/mobile', path.join(temporaryDirectory, 'release'), {
  API_BASE_URL: 'https://api.example.com',
  APPLE_TEAM_ID: 'ABCDE12345',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
});

describe('a release build', () => {
  before(() => releaseProject.runPrebuild());

  it("has only the expected Android permissions, including its libraries'", () => {
    assert.deepEqual(releaseProject.getMergedPermissions(), EXPECTED_ANDROID_PERMISSIONS);
  });

  for (const fileName of ['Info.plist', 'Supporting/es.lproj/InfoPlist.strings']) {
    it(`has only the expected iOS permission texts in ${fileName}`, () => {
      const keys = releaseProject.readFile(`ios/Cocuyo/${fileName}`).match(/\w+UsageDescription/g);

      assert.deepEqual(keys.sort(), EXPECTED_USAGE_DESCRIPTION_KEYS);
    });
  }

  it('disables Android backups and restricts phone-to-phone transfer', () => {
    const { allowBackup, dataExtractionRules } = releaseProject.readManifest('main').application;

    assert.equal(allowBackup, 'false');
    assert.equal(dataExtractionRules, '@xml/secure_store_data_extraction_rules');
  });

  it('refuses plain http on Android', () => {
    assert.equal(releaseProject.readManifest('main').application.usesCleartextTraffic, undefined);
  });

  it('refuses plain http on iOS', () => {
    assert.deepEqual(
      { ...releaseProject.readPlist('Info.plist').NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  it('takes the Android maps key from the environment', () => {
    const metadata = releaseProject.readManifest('main').application['meta-data'];
    const mapsKey = metadata.find(({ name }) => name === 'com.google.android.geo.API_KEY');

    assert.equal(mapsKey.value, 'maps-key');
  });

  it("has Google's URL scheme on iOS, and not the development client's", () => {
    const { CFBundleURLTypes } = releaseProject.readPlist('Info.plist');

    assert.deepEqual(CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).sort(), [
      'co.cocuyo.app',
      'cocuyo',
      'com.googleusercontent.apps.1-ios',
    ]);
  });

  it('has the Apple sign-in entitlement and no other', () => {
    assert.deepEqual(Object.keys(releaseProject.readPlist('Cocuyo.entitlements')), [
      'com.apple.developer.applesignin',
    ]);
  });

  it('has its icons and splash images', () => {
    const isMissing = (image) => !existsSync(path.join(releaseProject.directory, image));

    assert.deepEqual(EXPECTED_IMAGES.filter(isMissing), []);
  });

  for (const apiBaseUrl of ['', 'http://api.example.com']) {
    it(`fails with API_BASE_URL="${apiBaseUrl}"`, () => {
      const directory = path.join(temporaryDirectory, 'invalid');
      const project = new NativeProject('apps/mobile', directory, { API_BASE_URL: apiBaseUrl });

      assert.throws(() => project.runPrebuild(), /API_BASE_URL must be an https URL/);
    });
  }
});

describe('a development build with no variables', () => {
  const project = new NativeProject('dev/mobile', path.join(temporaryDirectory, 'development'), {
    API_BASE_URL: undefined,
    APPLE_TEAM_ID: undefined,
  });

  before(() => project.runPrebuild());

  it('allows plain http on Android', () => {
    assert.equal(project.readManifest('debug').application.usesCleartextTraffic, 'true');
  });

  it('allows plain http to local addresses on iOS', () => {
    const { NSAppTransportSecurity } = project.readPlist('Info.plist');

    assert.equal(NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  });

  it('has no entitlements, so that a free Apple account can sign it', () => {
    assert.deepEqual(Object.keys(project.readPlist('Cocuyo.entitlements')), []);
  });

  for (const platform of ['android', 'ios']) {
    it(`links every native package of the release on ${platform}`, () => {
      const linkedNames = project.getLinkedPackages(platform).map(({ name }) => name);
      const expectedNames = releaseProject.getLinkedPackages(platform).map(({ name }) => name);
      const missingNames = expectedNames.filter((name) => !linkedNames.includes(name));

      assert(linkedNames.includes('expo-camera') && linkedNames.includes('react-native-mmkv'));
      assert.deepEqual(missingNames, []);
    });
  }
});
