import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { AdminScreen } from '../screens/Admin';
import { ClinicCalendarScreen } from '../screens/Calendar';
import { CustomersScreen } from '../screens/Customers';
import { ScheduleScreen } from '../screens/Schedule';
import { TodayScreen } from '../screens/Today';
import { usePermission } from '../store/hooks';
import { useLayout } from '../styles';
import { NavigationBar } from './NavigationBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state }: BottomTabBarProps) {
  return <NavigationBar activeTab={state.routeNames[state.index]} />;
}

export function MainTabs() {
  const { isWide } = useLayout();
  const canAdminister = usePermission('administer');
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={ClinicCalendarScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      {canAdminister && <Tab.Screen name="Admin" component={AdminScreen} />}
    </Tab.Navigator>
  );
}
