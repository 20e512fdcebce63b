// Serves the app in a browser, with a cloud scan endpoint. Arguments such as --port reach Expo CLI.
import devConfig from '../dev/app.config';
import { startCloudScanEndpoint } from '../dev/cloudScanEndpoint';
import { createFileScanner } from './scan/createFileScanner';
import { DEV_DIRECTORY } from './support/directories';
import { runExpo } from './support/runExpo';

async function startDevServer() {
  const { port } = new URL(devConfig.extra.cloudScanEndpoint);
  const { scan } = await createFileScanner();
  // The app is usable without the endpoint, as when a second server finds the port taken.
  await startCloudScanEndpoint(Number(port), scan).catch((error) =>
    console.warn(`The cloud scan endpoint did not start: ${error.message}`),
  );
  await runExpo(DEV_DIRECTORY, ['start', '--web', '--localhost', ...process.argv.slice(2)]);
  process.exit();
}

startDevServer();
