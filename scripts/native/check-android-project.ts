import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import * as v from 'valibot';

import { runExpo } from '../run-expo';
import { assertSameMembers, assertTonesCopied } from './project-assertions';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

/** Declared by Maven dependencies, whose manifests only Gradle can read. */
const MAVEN_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

const autolinkingSchema = v.object({
  modules: v.array(
    v.object({
      packageName: v.string(),
      projects: v.array(
        v.object({
          sourceDir: v.string(),
          modules: v.array(v.object({ classifier: v.string() })),
          packages: v.array(v.string()),
        }),
      ),
    }),
  ),
});

type LinkedProject = v.InferOutput<typeof autolinkingSchema>['modules'][0]['projects'][0];

function getManifestPath(gradleProjectDirectory: string): string {
  return path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
}

/** Applies Gradle's merge to the permissions of the app and of the linked Expo modules. */
async function checkPermissions(
  appManifest: Manifest,
  linkedProjects: LinkedProject[],
): Promise<void> {
  const libraryManifests = await Promise.all(
    linkedProjects
      .map(({ sourceDir }) => getManifestPath(sourceDir))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readFile(manifestPath, 'utf8')),
  );
  const libraryNames = libraryManifests.flatMap((xml) =>
    [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name = '']) => name),
  );
  const appPermissions = (appManifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const removedNames = appPermissions
    .filter(($) => $['tools:node'] === 'remove')
    .map(($) => $['android:name']);
  const mergedNames = [
    ...appPermissions.map(($) => $['android:name']),
    ...libraryNames,
    ...MAVEN_PERMISSIONS,
  ];
  assertSameMembers(
    'Android permissions',
    mergedNames.filter((name) => !removedNames.includes(name)),
    EXPECTED_PERMISSIONS,
  );
}

function listExportedComponents(manifest: Manifest): string[] {
  return (manifest.manifest.application ?? [])
    .flatMap(({ activity = [], service = [], receiver = [] }) => [
      ...activity,
      ...service,
      ...receiver,
    ])
    .filter(({ $ }) => $['android:exported'] !== 'false')
    .map(({ $ }) => $['android:name']);
}

function checkApplication(manifest: Manifest): void {
  const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false', 'Expected allowBackup to be false');
  assert.ok(application['android:dataExtractionRules'], 'Expected dataExtractionRules to be set');
  assert.equal(
    getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'),
    'false',
    'Expected firebase_messaging_auto_init_enabled to be false',
  );
  // With either attribute, the meeting list would show over the lock screen.
  for (const attribute of ['android:showWhenLocked', 'android:showOnLockScreen']) {
    assert.ok(
      !(attribute in getMainActivityOrThrow(manifest).$),
      `MainActivity must not set ${attribute}`,
    );
  }
  assertSameMembers('Exported components of the app', listExportedComponents(manifest), [
    '.MainActivity',
  ]);
}

async function checkAlarmModule(project: LinkedProject | undefined): Promise<void> {
  assert.ok(project, 'Android autolinking did not find modules/meeting-alarm');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getManifestPath(project.sourceDir),
  );
  assertSameMembers(
    'Exported components of the alarm module',
    listExportedComponents(manifest),
    [],
  );

  const linkedClasses = [
    ...project.modules.map(({ classifier }) => classifier),
    ...project.packages,
  ];
  assertSameMembers('Linked Kotlin classes', linkedClasses, [
    'expo.modules.meetingalarm.MeetingAlarmModule',
    'expo.modules.meetingalarm.MeetingAlarmPackage',
  ]);
  const componentClasses = (manifest.manifest.application ?? [])
    .flatMap(({ service = [], receiver = [] }) => [...service, ...receiver])
    .map(({ $ }) => $['android:name']);
  for (const className of [...linkedClasses, ...componentClasses]) {
    const sourcePath = path.join(
      project.sourceDir,
      'src/main/java',
      `${className.replaceAll('.', '/')}.kt`,
    );
    assert.ok(existsSync(sourcePath), `The class ${className} has no source file`);
  }
}

/** Checks the Android project that `expo prebuild` generated in `projectDirectory`. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const appManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getManifestPath(appDirectory),
  );
  const json = await runExpo(
    'autolinking',
    ['resolve', '--platform', 'android', '--json'],
    projectDirectory,
  );
  const { modules } = v.parse(autolinkingSchema, JSON.parse(json));

  await checkAlarmModule(
    modules.find(({ packageName }) => packageName === 'meeting-alarm')?.projects[0],
  );
  await checkPermissions(
    appManifest,
    modules.flatMap(({ projects }) => projects),
  );
  checkApplication(appManifest);
  await assertTonesCopied(projectDirectory, path.join(appDirectory, 'src/main/res/raw'));

  const buildScript = await readFile(path.join(appDirectory, 'build.gradle'), 'utf8');
  assert.ok(
    buildScript.includes("appAuthRedirectScheme: 'com.example.meetingalarm'"),
    'Expected appAuthRedirectScheme in build.gradle to be the application id',
  );
}
