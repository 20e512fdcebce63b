// Introspection skips the plugins that edit files, so these tests generate both native projects.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../scripts/support/directories';
import { listMergedPermissions, readManifest, runExpoCli } from '../../support/phoneConfig';

const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'plugins', 'locales'];
const LINKED_DIRECTORIES = ['node_modules', 'assets'];

let projectDirectory;
const resolveProjectPath = (relativePath) => path.join(projectDirectory, relativePath);

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'headbadge-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), resolveProjectPath(name), { recursive: true });
  }
  for (const name of LINKED_DIRECTORIES) {
    symlinkSync(path.join(ROOT_DIRECTORY, name), resolveProjectPath(name), 'junction');
  }
  runExpoCli(['prebuild', projectDirectory, '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('case 12: the iOS project leaves out the ML Kit pod', () => {
  const podspecPath = resolveProjectPath('node_modules/expo-mlkit-ocr/ios/ExpoMlkitOcr.podspec');
  expect(readFileSync(podspecPath, 'utf8')).toMatch(
    /if ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] != '1'\s+s\.dependency 'GoogleMLKit/,
  );
  expect(readFileSync(resolveProjectPath('ios/Podfile'), 'utf8')).toMatch(
    /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'/,
  );
});

test.each(['debug', 'debugOptimized'])(
  'an Android %s build declares INTERNET',
  async (buildType) => {
    const manifestPath = resolveProjectPath(`android/app/src/${buildType}/AndroidManifest.xml`);
    expect(listMergedPermissions([await readManifest(manifestPath)])).toContain('INTERNET');
  },
);
