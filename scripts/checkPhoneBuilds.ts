import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { exportPhoneBundles, HAS_HERMES_COMPILER } from './phones/bundles';
import {
  expectBackgroundAudio,
  expectBuildNumber,
  expectFirebase,
  expectKeyboardAndBackButton,
  expectNames,
  expectOnlyNeededPermissions,
  expectPlainHttp,
  expectStorageAndReminders,
} from './phones/expectations';
import { inScratchFolder, withProjects } from './phones/prebuild';

const SERVER = 'https://learn.example.com';
const PRODUCTION = { APP_PROFILE: 'production', BUILD_NUMBER: '7', EXPO_PUBLIC_API_URL: SERVER };
const PREVIEW = { APP_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://learn.example.com' };
const DEVELOPMENT = { ...PREVIEW, APP_PROFILE: 'development' };
/** Prebuild only copies these. */
const FIREBASE_FILES = { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist><dict/></plist>' };

async function checkProjects(): Promise<void> {
  await withProjects({ env: PRODUCTION }, async (projects) => {
    await expectBackgroundAudio(projects);
    await expectOnlyNeededPermissions(projects);
    await expectStorageAndReminders(projects);
    await expectKeyboardAndBackButton(projects);
    await expectNames(projects, { en: 'English Podcast', 'zh+Hans': '英语播客' });
    await expectBuildNumber(projects, PRODUCTION.BUILD_NUMBER);
    await expectPlainHttp(projects, false);
    await expectFirebase(projects, false);
  });
  await withProjects({ env: PREVIEW, files: FIREBASE_FILES }, async (projects) => {
    await expectBackgroundAudio(projects);
    await expectPlainHttp(projects, true);
    await expectFirebase(projects, true);
  });
  await withProjects({ env: DEVELOPMENT }, async (projects) => {
    await expectNames(projects, { en: 'English Podcast (dev)', 'zh+Hans': '英语播客 (dev)' });
    await expectPlainHttp(projects, true);
  });
}

async function checkBundles(folder: string): Promise<void> {
  for (const { platform, file } of await exportPhoneBundles(folder, PRODUCTION)) {
    assert.match(file, HAS_HERMES_COMPILER ? /\.hbc$/ : /\.js$/);
    const bundle = await readFile(file);
    assert.ok(bundle.includes(SERVER), `The ${platform} bundle lacks the server's address`);
    assert.ok(!bundle.includes('ZodError'), `The ${platform} bundle holds zod`);
  }
}

await checkProjects();
await inScratchFolder(checkBundles);
console.log('Both bundles build, and the native projects are as expected.');
