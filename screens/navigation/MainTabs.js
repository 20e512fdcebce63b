import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/display/Icon';
import { colors, spacing } from '../../constants/theme';
import { useOverdueCount } from '../../services/reminders.service';
import { DocumentsHubScreen } from '../documents/DocumentsHubScreen';
import { GarageScreen } from '../garage/GarageScreen';
import { RemindersHubScreen } from '../reminders/RemindersHubScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
// A quarter of the narrowest screen: German labels need the item's padding too.
const TAB_LABEL_MAX_WIDTH = 80;
const TAB_ICONS = {
  Garage: 'bicycle-outline',
  DocumentsHub: 'documents-outline',
  RemindersHub: 'notifications-outline',
  Settings: 'settings-outline',
};

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const overdueCount = useOverdueCount();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`common.tabs.${route.name}`),
    tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
    tabBarIcon: ({ focused }) => (
      <Icon name={TAB_ICONS[route.name]} size={24} color={focused ? 'accent' : 'text'} />
    ),
    tabBarInactiveTintColor: colors.text,
    // Four labels cannot grow in one row; the system's own tab bars do not scale either.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  });

  const overdueOptions = {
    tabBarBadge: overdueCount,
    tabBarBadgeStyle: styles.badge,
    tabBarAccessibilityLabel: `${t('common.tabs.RemindersHub')}, ${t('reminders.overdueCount', { count: overdueCount })}`,
  };

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="DocumentsHub" component={DocumentsHubScreen} />
      <Tab.Screen
        name="RemindersHub"
        component={RemindersHubScreen}
        options={overdueCount > 0 ? overdueOptions : undefined}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { color: colors.onAccent, fontWeight: '700' },
  bar: { paddingTop: spacing.xs },
  label: {
    fontFamily: 'System',
    fontSize: 12,
    fontWeight: '400',
    maxWidth: TAB_LABEL_MAX_WIDTH,
    marginHorizontal: -spacing.xs,
  },
});
