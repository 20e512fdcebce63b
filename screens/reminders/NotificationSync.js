import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useNotificationReconciliation } from '../../services/notifications.service';

function openReminder(navigation, reminderId) {
  const { routes, index: currentIndex } = navigation.getRootState();
  const openIndex = routes.findIndex(
    ({ name, params }) => name === 'ReminderEditor' && params?.reminderId === reminderId,
  );
  // A push leaves another reminder's editor and its unsaved edits below the new screen.
  if (openIndex === -1) navigation.dispatch(StackActions.push('ReminderEditor', { reminderId }));
  else if (openIndex < currentIndex) {
    navigation.dispatch(StackActions.pop(currentIndex - openIndex));
  }
}

/**
 * Keeps the notification queue current and opens a tapped notification's reminder. It must follow
 * the navigator in the tree, so that the navigator has mounted when the launch tap is handled.
 */
export function NotificationSync() {
  const { notifier } = usePlatform();
  const navigation = useNavigation();
  useNotificationReconciliation();

  useEffect(
    () => notifier.subscribeToTaps((reminderId) => openReminder(navigation, reminderId)),
    [notifier, navigation],
  );

  return null;
}
