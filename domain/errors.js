/** An error whose cause the user can act on. `message` is for developers; the key is shown. */
export class UserFacingError extends Error {
  constructor(message, { messageKey, messageValues = {}, cause }) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.messageKey = messageKey;
    this.messageValues = messageValues;
  }
}

/** `permission` is 'camera', 'location' or 'notifications'. */
export class PermissionDeniedError extends UserFacingError {
  constructor(permission) {
    super(`Permission "${permission}" was denied`, {
      messageKey: `common.permissionDenied.${permission}`,
    });
    this.name = 'PermissionDeniedError';
  }
}

export class StorageFullError extends UserFacingError {
  constructor(path, cause) {
    super(`No disk space left to write path "${path}"`, {
      messageKey: 'common.errors.storageFull',
      cause,
    });
    this.name = 'StorageFullError';
  }
}

/** Returns the `{ messageKey, messageValues }` that describe `error` to the user. */
export const getErrorMessage = (error) =>
  error instanceof UserFacingError
    ? { messageKey: error.messageKey, messageValues: error.messageValues }
    : { messageKey: 'common.errors.unexpected' };
