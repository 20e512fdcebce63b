import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { RecoveryDialog } from '../errors/RecoveryDialog';
import { ImageRecovery } from '../photos/ImageRecovery';
import { NotificationSync } from '../reminders/NotificationSync';
import { stackRoutes } from './stackRoutes';
import { StartupPrefetch } from './StartupPrefetch';

const Stack = createNativeStackNavigator();

// iOS 26 otherwise goes back on a swipe anywhere, which competes with paging through photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    text: colors.text,
    border: colors.tabBar,
    notification: colors.danger,
  },
};

export function RootStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        {Object.entries(stackRoutes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <RecoveryDialog />
      <ImageRecovery />
      <NotificationSync />
      <StartupPrefetch />
    </NavigationContainer>
  );
}
