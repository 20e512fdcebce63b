import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { PlatformProvider } from '../../context/PlatformContext';
import { createLocalNotifier } from '../../dev/local/notifier';
import { NotificationSync } from '../../screens/reminders/NotificationSync';
import { resetNotificationSystem, tapNotification } from '../support/fakeExpoNotifications';

jest.mock('expo-notifications', () => jest.requireActual('../support/fakeExpoNotifications'));
jest.mock('../../services/notifications.service', () => ({
  useNotificationReconciliation: jest.fn(),
}));

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return <View />;
}

test('the tap that launches the app opens its reminder above the tabs', () => {
  resetNotificationSystem().requests.set('pads', { identifier: 'pads' });
  tapNotification('pads');
  const navigationRef = createNavigationContainerRef();

  render(
    <PlatformProvider platform={{ notifier: createLocalNotifier() }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="ReminderEditor" component={EmptyScreen} />
        </Stack.Navigator>
        <NotificationSync />
      </NavigationContainer>
    </PlatformProvider>,
  );

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'ReminderEditor', params: { reminderId: 'pads' } },
  ]);
});
