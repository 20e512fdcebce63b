// Builds the two HTML fragments that reports embed: the font, and the preview's layout script.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../support/directories';
import { bundleForWebView } from './support/bundleForWebView';
import { writeGeneratedAsset } from './support/writeGeneratedAsset';

const FONT_DIRECTORY = path.dirname(require.resolve('@fontsource/inter/package.json'));
const FONT_WEIGHTS = [400, 700];

const bundleFontFaces = (weight) =>
  bundleForWebView(path.join(FONT_DIRECTORY, `${weight}.css`), { loader: { '.woff2': 'dataurl' } });

export async function buildAsset() {
  const license = readFileSync(path.join(FONT_DIRECTORY, 'LICENSE'), 'utf8');
  const fontFaces = await Promise.all(FONT_WEIGHTS.map(bundleFontFaces));
  writeGeneratedAsset('reportFont.html', `<style>/* ${license} */${fontFaces.join('')}</style>`);

  const script = await bundleForWebView(path.join(ROOT_DIRECTORY, 'pages/report/index.js'));
  writeGeneratedAsset('reportScript.html', `<script>${script}</script>`);
}
