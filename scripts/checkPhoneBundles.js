// Exports the Android and iOS bundles, and fails if development or test code is in either.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './support/directories';
import { runExpo } from './support/runExpo';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone');
const FORBIDDEN_MODULE =
  /^\/(dev\/(?!local\/)|test\/|scripts\/|node_modules\/(tesseract\.js|idb-keyval|react-native-web)\/)/;
const REQUIRED_MODULES = [
  '/device/files.js',
  '/dev/local/deviceOcrEngine.js',
  '/dev/local/notifier.js',
];

function listBundledModules(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

async function checkPhoneBundles() {
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(ROOT_DIRECTORY, [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeArguments,
  ]);

  for (const platform of ['android', 'ios']) {
    const modulePaths = listBundledModules(platform);
    const missingModules = REQUIRED_MODULES.filter(
      (modulePath) => !modulePaths.includes(modulePath),
    );
    const forbiddenModules = modulePaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));
    assert.deepEqual(
      { platform, missingModules, forbiddenModules },
      { platform, missingModules: [], forbiddenModules: [] },
    );
    console.log(
      `${platform}: ${modulePaths.length} modules, no stand-in, sample data or test code`,
    );
  }
}

checkPhoneBundles();
