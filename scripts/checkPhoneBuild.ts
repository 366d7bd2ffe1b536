// Checks the phone build without a native SDK: the Hermes bundles and the generated native projects.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '@dev/launcher/expoCli';
import { exitWithError } from '@server/logging';

const API_URL = 'https://api.example.com';
const FORBIDDEN_SOURCE = /^\/?(dev|server|e2e)\/|node_modules\/(maplibre-gl|react-native-web|pg)\//;

const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
];

const EXPECTED_TEXT_BY_FILE = {
  'android/app/src/main/AndroidManifest.xml': [
    ...ANDROID_PERMISSIONS.map(
      (name) => `<uses-permission android:name="android.permission.${name}"/>`,
    ),
    'android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
    'android:scheme="dueback"',
  ],
  'android/gradle.properties': ['@notifee/react-native/android/libs'],
  'ios/Dueback/Info.plist': [
    '<key>NSLocationWhenInUseUsageDescription</key>',
    '<key>NSLocationAlwaysAndWhenInUseUsageDescription</key>',
    '<key>BGTaskSchedulerPermittedIdentifiers</key>',
    '<string>location</string>',
    '<string>processing</string>',
    '<string>dueback</string>',
  ],
  'ios/Dueback/Dueback.entitlements': ['usernotifications.time-sensitive'],
};

async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpo(ROOT_DIRECTORY, API_URL, [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    assert(bundleName, `The ${platform} export has no Hermes bundle`);
    const sourceMap = readFileSync(path.join(bundleDirectory, `${bundleName}.map`), 'utf8');
    const sources: string[] = JSON.parse(sourceMap).sources;
    // This also confirms the path format that FORBIDDEN_SOURCE expects.
    assert(
      sources.includes('/src/lib/location.ts'),
      `The ${platform} bundle lacks the device adapters`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
      [],
    );
    console.log(`${platform}: Hermes bundle of ${sources.length} modules, none for development`);
  }
}

/** Runs prebuild in a copy, because it rewrites package.json and any existing native project. */
async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const name of ['package.json', 'app.config.ts', 'src/ui/tokens.ts', 'assets/icons']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(projectDirectory, API_URL, ['prebuild', '--no-install']);

  for (const [file, expectedTexts] of Object.entries(EXPECTED_TEXT_BY_FILE)) {
    const content = readFileSync(path.join(projectDirectory, file), 'utf8');
    for (const text of expectedTexts) assert(content.includes(text), `${file} lacks ${text}`);
    console.log(`${file}: has every required entry`);
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dueback-phone-'));
// Metro's cache would otherwise keep API_URL, and a later build on this machine could reuse it.
process.env.TMPDIR = temporaryDirectory;
checkNativeProjects(path.join(temporaryDirectory, 'project'))
  .then(() => checkBundles(path.join(temporaryDirectory, 'export')))
  .finally(() => rmSync(temporaryDirectory, { recursive: true }))
  .catch(exitWithError);
