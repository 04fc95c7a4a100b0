import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import * as v from 'valibot';

import { runExpo } from '../run-expo';
import { assertSameMembers, assertTonesCopied, TONE_FILE_NAMES } from './project-assertions';

const APP_TARGET_NAME = 'MeetingAlarm';
const LANGUAGE_TAGS = ['en', 'de', 'es', 'fr', 'it', 'pt-BR', 'zh-Hans'];

const infoPlistSchema = v.looseObject({
  CFBundleLocalizations: v.array(v.string()),
  NSAlarmKitUsageDescription: v.pipe(v.string(), v.nonEmpty()),
  UIBackgroundModes: v.array(v.string()),
});

const autolinkingSchema = v.object({
  modules: v.array(
    v.object({
      packageName: v.string(),
      swiftModuleNames: v.array(v.string()),
      modules: v.array(v.object({ class: v.string() })),
    }),
  ),
});

async function readPlist(filePath: string): Promise<Record<string, unknown>> {
  return plist.parse(await readFile(filePath, 'utf8'));
}

async function checkInfoPlist(appDirectory: string): Promise<void> {
  const infoPlist = v.parse(
    infoPlistSchema,
    await readPlist(path.join(appDirectory, 'Info.plist')),
  );
  assertSameMembers(
    'iOS usage descriptions',
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    // The second is the development client's. Its build phase removes it from a release.
    ['NSAlarmKitUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
  assertSameMembers('iOS background modes', infoPlist.UIBackgroundModes, ['fetch', 'processing']);
  assertSameMembers('iOS localizations', infoPlist.CFBundleLocalizations, LANGUAGE_TAGS);

  for (const languageTag of LANGUAGE_TAGS) {
    const stringsPath = path.join(
      appDirectory,
      `Supporting/${languageTag}.lproj/InfoPlist.strings`,
    );
    assert.ok(
      /"NSAlarmKitUsageDescription" = "[^"]+";/.test(await readFile(stringsPath, 'utf8')),
      `Expected NSAlarmKitUsageDescription for languageTag ${languageTag}`,
    );
  }
}

async function checkAutolinking(projectDirectory: string): Promise<void> {
  const json = await runExpo(
    'autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    projectDirectory,
  );
  const { modules } = v.parse(autolinkingSchema, JSON.parse(json));
  const alarmModule = modules.find(({ packageName }) => packageName === 'meeting-alarm');
  assert.ok(alarmModule, 'iOS autolinking did not find modules/meeting-alarm');
  assertSameMembers(
    'Linked Swift classes',
    alarmModule.modules.map((linked) => linked.class),
    ['MeetingAlarmModule'],
  );
  assert.ok(
    !alarmModule.swiftModuleNames.includes(APP_TARGET_NAME),
    `The pod must not have the name of the app target, ${APP_TARGET_NAME}`,
  );
}

/** Checks the iOS project that `expo prebuild` generated in `projectDirectory`. */
export async function checkIosProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'ios', APP_TARGET_NAME);
  await checkInfoPlist(appDirectory);
  await checkAutolinking(projectDirectory);

  const appDelegate = await readFile(path.join(appDirectory, 'AppDelegate.swift'), 'utf8');
  assert.equal(
    appDelegate.match(/startJavaScriptWithoutScene\(\)/g)?.length,
    2,
    'Expected one call and one declaration of startJavaScriptWithoutScene in AppDelegate.swift',
  );

  const entitlements = await readPlist(path.join(appDirectory, `${APP_TARGET_NAME}.entitlements`));
  assertSameMembers('iOS entitlements', Object.keys(entitlements), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);

  await assertTonesCopied(projectDirectory, appDirectory);
  const xcodeProject = await readFile(`${appDirectory}.xcodeproj/project.pbxproj`, 'utf8');
  const bundledToneNames = TONE_FILE_NAMES.filter((name) =>
    xcodeProject.includes(`${name} in Resources`),
  );
  assertSameMembers('Tones in the iOS bundle', bundledToneNames, TONE_FILE_NAMES);
}
