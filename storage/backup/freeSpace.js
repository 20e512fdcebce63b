import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { UserFacingError } from '../../domain/errors';

export async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes === null || freeBytes >= requiredBytes) return;
  throw new UserFacingError(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`, {
    messageKey: 'backup.problems.notEnoughSpace',
    messageValues: { megabytes: Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MEGABYTE) },
  });
}
