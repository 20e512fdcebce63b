import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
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

let notificationSystem;
beforeEach(() => {
  notificationSystem = resetNotificationSystem();
});

function tapReminder(identifier) {
  notificationSystem.requests.set(identifier, { identifier });
  act(() => tapNotification(identifier));
}

function renderNavigator() {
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
  return navigationRef;
}

test('the tap that launches the app opens its reminder above the tabs', () => {
  tapReminder('pads');

  const navigationRef = renderNavigator();

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'ReminderEditor', params: { reminderId: 'pads' } },
  ]);
});

test.each([
  [['pads', 'pads'], ['pads']],
  [
    ['pads', 'chain'],
    ['pads', 'chain'],
  ],
  [['pads', 'chain', 'pads'], ['pads']],
])('taps on %j leave the editors of %j open', (tappedIds, expectedIds) => {
  const navigationRef = renderNavigator();

  for (const reminderId of tappedIds) tapReminder(reminderId);

  const [, ...editorRoutes] = navigationRef.getRootState().routes;
  expect(editorRoutes.map((route) => route.params.reminderId)).toEqual(expectedIds);
});
