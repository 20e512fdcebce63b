import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { DEV_DIRECTORY } from './directories';
import { runExpo } from './runExpo';

/** Exports the production browser bundle and serves it on a free loopback port. */
export async function serveBrowserBuild() {
  const outputDirectory = path.join(DEV_DIRECTORY, 'build');
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const server = createServer(sirv(outputDirectory, { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
