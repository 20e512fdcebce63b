// Builds the assets that derive from npm packages. Each module in scripts/assets/ exports
// buildAsset() and writes to assets/generated/ or dev/public/generated/.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const BUILDER_DIRECTORY = path.join(__dirname, 'assets');

async function buildAssets() {
  const builderFileNames = readdirSync(BUILDER_DIRECTORY).filter((name) => name.endsWith('.js'));
  for (const fileName of builderFileNames) {
    await require(path.join(BUILDER_DIRECTORY, fileName)).buildAsset();
  }
}

buildAssets();
