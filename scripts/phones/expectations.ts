import assert from 'node:assert/strict';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import type { Projects } from './prebuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_APP = 'ios/EnglishPodcast';
const INFO_PLIST = `${IOS_APP}/Info.plist`;

function capturesOf(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

export async function expectBackgroundAudio({ read }: Projects): Promise<void> {
  assert.match(
    await read(INFO_PLIST),
    /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
  );
  assert.match(await read(MANIFEST), /ExpoVideoPlaybackService"[^>]*foregroundServiceType="mediaPlayback"/);
}

export async function expectOnlyNeededPermissions({ read }: Projects): Promise<void> {
  const manifest = await read(MANIFEST);
  assert.deepEqual(capturesOf(manifest, /<uses-permission [^>]*permission\.(\w+)"(?![^>]*"remove")/g), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  assert.match(manifest, /SCHEDULE_EXACT_ALARM" tools:node="remove"/);
  // The development client's, which its own build phase strips from a release.
  assert.deepEqual(capturesOf(await read(INFO_PLIST), /<key>(\w+)UsageDescription/g), ['NSLocalNetwork']);
  assert.deepEqual(capturesOf(await read(`${IOS_APP}/EnglishPodcast.entitlements`), /<key>(.+)<\/key>/g), [
    'com.apple.developer.applesignin',
  ]);
}

export async function expectStorageAndReminders({ path, read, linked }: Projects): Promise<void> {
  const properties = await read('android/gradle.properties');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=100$/m);
  const [repository] = JSON.parse(properties.match(/^android\.extraMavenRepos=(.+)$/m)?.[1] ?? '[]');
  await access(join(repository.url, 'app/notifee/core/maven-metadata.xml'));
  await access(path(`${ANDROID_RESOURCES}/drawable-xxxhdpi/notification_icon.png`));
  assert.ok((await linked('android')).includes('@notifee/react-native'), 'notifee is not linked on Android');
  assert.ok((await linked('ios')).includes('@notifee/react-native'), 'notifee is not linked on iOS');
}

export async function expectKeyboardAndBackButton({ read }: Projects): Promise<void> {
  const manifest = await read(MANIFEST);
  assert.match(manifest, /windowSoftInputMode="adjustResize"/);
  assert.match(manifest, /enableOnBackInvokedCallback="false"/);
}

export async function expectNames(
  { read }: Projects,
  names: { en: string; 'zh+Hans': string },
): Promise<void> {
  for (const [language, name] of Object.entries(names)) {
    const android = await read(`${ANDROID_RESOURCES}/values-b+${language}/strings.xml`);
    const ios = await read(`${IOS_APP}/Supporting/${language.replace('+', '-')}.lproj/InfoPlist.strings`);
    assert.deepEqual(capturesOf(android, /"app_name">"(.+)"</g), [name]);
    assert.deepEqual(capturesOf(ios, /CFBundleDisplayName = "(.+)"/g), [name]);
  }
}

export async function expectBuildNumber({ read }: Projects, build: string): Promise<void> {
  assert.deepEqual(capturesOf(await read('android/app/build.gradle'), /versionCode (\d+)/g), [build]);
  assert.deepEqual(capturesOf(await read(INFO_PLIST), /CFBundleVersion<\/key>\s*<string>(\d+)/g), [build]);
}

export async function expectPlainHttp({ read }: Projects, isAllowed: boolean): Promise<void> {
  assert.match(await read(MANIFEST), new RegExp(`usesCleartextTraffic="${isAllowed}"`));
  assert.match(await read(INFO_PLIST), new RegExp(`NSAllowsArbitraryLoads</key>\\s*<${isAllowed}/>`));
}

export async function expectFirebase({ read, linked }: Projects, isWanted: boolean): Promise<void> {
  const found = {
    androidLibrary: (await linked('android')).includes('@react-native-firebase/crashlytics'),
    iosLibrary: (await linked('ios')).includes('@react-native-firebase/crashlytics'),
    gradlePlugin: (await read('android/app/build.gradle')).includes('com.google.firebase.crashlytics'),
    iosStart: (await read(`${IOS_APP}/AppDelegate.swift`)).includes('FirebaseApp.configure()'),
  };
  for (const [part, isPresent] of Object.entries(found))
    assert.equal(isPresent, isWanted, `Firebase's ${part} is ${isPresent ? 'present' : 'missing'}`);
}
