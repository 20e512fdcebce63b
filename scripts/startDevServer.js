// Serves the app in a browser. Arguments such as --port reach Expo CLI.
import { DEV_DIRECTORY } from './support/directories';
import { runExpo } from './support/runExpo';

runExpo(DEV_DIRECTORY, ['start', '--web', '--localhost', ...process.argv.slice(2)]);
