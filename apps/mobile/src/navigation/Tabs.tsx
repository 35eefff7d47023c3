import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { colors, TAB_BAR_HEIGHT, typography } from '../lib/theme';
import { HomeScreen } from '../screens/HomeScreen';
import { later } from './later';
import type { TabRoutes } from './routes';
import { inScene } from './Scene';
import { useLoadAfterHome } from './useLoadAfterHome';
import { useReminderTap } from './useReminderTap';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Discover', icon: 'compass', component: later('Discover') },
  { name: 'Practice', icon: 'barbell', component: later('Practice') },
  { name: 'Profile', icon: 'person', component: later('Profile') },
] as const;

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useReminderTap();
  useLoadAfterHome();

  return (
    <Tab.Navigator
      screenLayout={inScene}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={String(color)} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
