import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLayout } from '../context/layout';
import { CalendarTab } from '../screens/calendar/CalendarTab';
import { ChartsTab } from '../screens/charts/ChartsTab';
import { DashboardTab } from '../screens/dashboard/DashboardTab';
import { LogTab } from '../screens/log/LogTab';
import type { TabRoutes } from '../screens/routes';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { MainNavigationBar } from './MainNavigationBar';
import { renderRouteBoundary } from './RouteBoundary';

// A browser's Back retraces every tab; Android's returns to the first tab and then exits.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderNavigationBar({ state, navigation }: BottomTabBarProps) {
  return (
    <MainNavigationBar
      selectedTab={state.routeNames[state.index]}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

export function MainTabs() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      detachInactiveScreens
      backBehavior={BACK_BEHAVIOR}
      tabBar={renderNavigationBar}
      screenLayout={renderRouteBoundary}
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name}`),
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      })}
    >
      <Tabs.Screen name="Dashboard" component={DashboardTab} />
      <Tabs.Screen name="Log" component={LogTab} />
      <Tabs.Screen name="Calendar" component={CalendarTab} />
      <Tabs.Screen name="Charts" component={ChartsTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
