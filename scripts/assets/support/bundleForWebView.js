import { build } from 'esbuild';

/** Resolves to the minified text of `entryPath` and its imports. `buildOptions` go to esbuild. */
export async function bundleForWebView(entryPath, buildOptions) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    target: ['safari16.4', 'chrome103'],
    bundle: true,
    minify: true,
    write: false,
    ...buildOptions,
  });
  return outputFiles[0].text;
}
