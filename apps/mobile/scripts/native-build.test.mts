// As much of a phone build as can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { appFolder, expo, scratchFolder } from './expo.mts';

const HERMES_MAGIC = 'c61fbc03c103191f';

function readOnlyMatch(folder: string, pattern: string): Buffer {
  const [path, ...others] = globSync(pattern, { cwd: folder });
  assert.ok(path && others.length === 0, `expected one ${pattern}`);
  return readFileSync(join(folder, path));
}

await test('iOS and Android compile to Hermes bytecode, with the phone’s own store', (t) => {
  const output = scratchFolder();
  t.after(() => rmSync(output, { recursive: true }));

  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output]);

  for (const platform of ['ios', 'android']) {
    const bundle = readOnlyMatch(output, `_expo/static/js/${platform}/*.hbc`);
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    assert.ok(bundle.includes('ExpoSQLite'), `${platform} lacks SQLite`);
    assert.ok(!bundle.includes('IDBKeyRange'), `${platform} holds the web's store`);
  }
});

await test('prebuild writes projects that open links and reach an office server', (t) => {
  const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  t.after(() => rmSync(project, { recursive: true }));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(appFolder, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(appFolder, '../../node_modules'), join(project, 'node_modules'));

  expo(['prebuild', '--no-install'], project);

  const manifest = readOnlyMatch(project, 'android/app/src/main/AndroidManifest.xml').toString();
  assert.match(manifest, /android:scheme="teamtaskthreads"/);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);

  const plist = readOnlyMatch(project, 'ios/*/Info.plist').toString();
  assert.match(plist, /<string>teamtaskthreads<\/string>/);
  assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.match(plist, /NSLocalNetworkUsageDescription<\/key>\s*<string>Connects to your team/);
  assert.match(plist, /NSPhotoLibraryUsageDescription<\/key>\s*<string>Lets you choose/);
  assert.match(plist, /NSCameraUsageDescription<\/key>\s*<string>Lets you take/);
  assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
});
