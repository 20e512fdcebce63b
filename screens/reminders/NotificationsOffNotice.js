import { PermissionNotice } from '../../components/display/PermissionNotice';
import { PermissionDeniedError } from '../../domain/errors';

const PERMISSION_ERROR = new PermissionDeniedError('notifications');

export function NotificationsOffNotice() {
  return <PermissionNotice error={PERMISSION_ERROR} />;
}
