// Generates the native projects in a temporary directory and checks them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'src'];
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'sunslot-'));

function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function assertFileContains(filePath: string, expectedText: string): void {
  assert(
    readProjectFile(filePath).includes(expectedText),
    `${filePath} must contain ${expectedText}`,
  );
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

function generateProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function checkWidgetTargets(): void {
  assertFileContains(
    'ios/Sunslot.xcodeproj/project.pbxproj',
    'ExpoWidgetsTarget.appex',
  );
  assertFileContains(
    'ios/ExpoWidgetsTarget/PlantWidget.swift',
    '[.systemSmall, .systemMedium]',
  );
  assertFileContains(ANDROID_MANIFEST, '.widget.SmallPlantWidget');
  assertFileContains(ANDROID_MANIFEST, '.widget.MediumPlantWidget');
}

/** Covers npm packages. Maven libraries add theirs only in a Gradle build. */
function checkAndroidPermissions(): void {
  const manifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(fs.existsSync)
    .concat(ANDROID_MANIFEST)
    .map(readProjectFile)
    .join('');
  const requested = listMatches(
    manifests,
    /<uses-permission\s+android:name="(.+?)"/g,
  );
  const removed = listMatches(manifests, /"([\w.]+)" tools:node="remove"/g);
  assert.deepEqual(
    [...new Set(requested)].filter(name => !removed.includes(name)).sort(),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}

function checkAndroidBackup(): void {
  assertFileContains(ANDROID_MANIFEST, 'android:allowBackup="false"');
  assertFileContains(ANDROID_MANIFEST, 'secure_store_data_extraction_rules');
}

function checkIosCapabilities(): void {
  const infoPlist = readProjectFile('ios/Sunslot/Info.plist');
  const entitlements = readProjectFile('ios/Sunslot/Sunslot.entitlements');
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), []);
  assert.deepEqual(listMatches(entitlements, /<key>(.+?)</g), [
    'com.apple.security.application-groups',
  ]);
  assertFileContains('ios/Sunslot/Info.plist', '<string>processing</string>');
}

try {
  generateProjects();
  checkWidgetTargets();
  checkAndroidPermissions();
  checkAndroidBackup();
  checkIosCapabilities();
  console.log(
    'Both native projects have their widgets and no extra permission',
  );
} finally {
  fs.rmSync(projectDirectory, { recursive: true });
}
