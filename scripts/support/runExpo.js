import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Expo CLI contacts no host with these set.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo CLI in `projectDirectory`, and rejects if it fails. */
export async function runExpo(projectDirectory, cliArguments) {
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  process.once('exit', () => expoProcess.kill());
  const [exitCode] = await once(expoProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"expo ${cliArguments.join(' ')}" exited with code ${exitCode}`);
  }
}
