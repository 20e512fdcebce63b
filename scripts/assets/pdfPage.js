// Builds the pdf.js page as one HTML file, because a WebPage cannot load a second one.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../support/directories';
import { bundleForWebView } from './support/bundleForWebView';
import { writeGeneratedAsset } from './support/writeGeneratedAsset';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
// The 14 standard fonts, and the JPEG 2000 and JBIG2 decoders. The latter also decodes CCITT fax.
const RESOURCE_NAME_PATTERN = /\.(pfb|ttf)$|^(openjpeg|jbig2)\.wasm$/;
const LICENSE_NAME_PATTERN = /^LICENSE/;

const listPackageFiles = (namePattern) =>
  ['.', 'standard_fonts', 'wasm'].flatMap((directoryName) =>
    readdirSync(path.join(PDFJS_DIRECTORY, directoryName))
      .filter((fileName) => namePattern.test(fileName))
      .map((fileName) => path.join(PDFJS_DIRECTORY, directoryName, fileName)),
  );

const embedFile = (filePath, encoding) =>
  `<script type="text/plain" id="${path.basename(filePath)}">` +
  `${readFileSync(filePath, encoding)}</script>`;

const bundlePageScript = () =>
  bundleForWebView(path.join(ROOT_DIRECTORY, 'pages/pdf/index.js'), {
    // pdf.js reads import.meta only to locate files, and this page passes it their bytes.
    logOverride: { 'empty-import-meta': 'silent' },
  });

export async function buildAsset() {
  const lines = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    ...listPackageFiles(LICENSE_NAME_PATTERN).map((filePath) => embedFile(filePath, 'utf8')),
    ...listPackageFiles(RESOURCE_NAME_PATTERN).map((filePath) => embedFile(filePath, 'base64')),
    `<script>${await bundlePageScript()}</script>`,
  ];
  writeGeneratedAsset('pdfPage.html', lines.join('\n'));
}
