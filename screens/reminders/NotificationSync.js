import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useNotificationReconciliation } from '../../services/notifications.service';

/**
 * Keeps the notification queue current and opens a tapped notification's reminder. It must follow
 * the navigator in the tree, so that the navigator has mounted when the launch tap is handled.
 */
export function NotificationSync() {
  const { notifier } = usePlatform();
  const navigation = useNavigation();
  useNotificationReconciliation();

  useEffect(
    () =>
      // A push leaves an open editor and its unsaved edits below the new screen.
      notifier.subscribeToTaps((reminderId) =>
        navigation.dispatch(StackActions.push('ReminderEditor', { reminderId })),
      ),
    [notifier, navigation],
  );

  return null;
}
