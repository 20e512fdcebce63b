import { UserFacingError } from '../../domain/errors';

/** `problem` is a key of `backup.problems` in the locales, and `values` are its placeholders. */
export class InvalidBackupError extends UserFacingError {
  constructor(problem, values = {}) {
    super(`Invalid backup: ${problem} ${JSON.stringify(values)}`, {
      messageKey: `backup.problems.${problem}`,
      messageValues: values,
    });
    this.name = 'InvalidBackupError';
  }
}
