import { UserFacingError } from '../domain/errors';

export class DamagedDataError extends UserFacingError {
  constructor(fileDescription) {
    super(`No readable copy of ${fileDescription}`, { messageKey: 'common.errors.damagedData' });
    this.name = 'DamagedDataError';
  }
}

export class NewerDataError extends UserFacingError {
  constructor(formatVersion) {
    super(`Stored formatVersion ${formatVersion} is newer than this app supports`, {
      messageKey: 'common.errors.newerData',
    });
    this.name = 'NewerDataError';
  }
}

/** For cleanup and repair, which are retried later and must not change an operation's outcome. */
export const ignoreFailure = (promise) => promise.catch(() => {});
