// Builds the two HTML fragments that reports embed: the font, and the preview's layout script.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { writeGeneratedAsset } from './support/writeGeneratedAsset';

const FONT_DIRECTORY = path.dirname(require.resolve('@fontsource/inter/package.json'));
const FONT_WEIGHTS = [400, 700];

async function bundleFile(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    target: ['safari16.4', 'chrome103'],
    loader: { '.woff2': 'dataurl' },
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

export async function buildAsset() {
  const license = readFileSync(path.join(FONT_DIRECTORY, 'LICENSE'), 'utf8');
  const fontFaces = await Promise.all(
    FONT_WEIGHTS.map((weight) => bundleFile(path.join(FONT_DIRECTORY, `${weight}.css`))),
  );
  writeGeneratedAsset('reportFont.html', `<style>/* ${license} */${fontFaces.join('')}</style>`);

  const script = await bundleFile(path.join(__dirname, '../../pages/report/index.js'));
  writeGeneratedAsset('reportScript.html', `<script>${script}</script>`);
}
