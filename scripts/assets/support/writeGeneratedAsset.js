import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../support/directories';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated');

export function writeGeneratedAsset(relativePath, content) {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}
