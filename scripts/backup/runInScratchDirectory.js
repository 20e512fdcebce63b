import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Awaits `task(directory)` with a new temporary directory, and removes that afterwards. */
export async function runInScratchDirectory(task) {
  const directory = await mkdtemp(join(tmpdir(), 'headbadge-backup-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
