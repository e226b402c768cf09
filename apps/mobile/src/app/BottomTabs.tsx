import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import Drill from 'lucide-react-native/icons/drill';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../features/alerts/use-alerts';
import { DayGridScreen } from '../features/attendance/grid/DayGridScreen';
import { OwnMonthScreen } from '../features/attendance/month/OwnMonthScreen';
import { useHasRole } from '../features/members/current-member';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ToolListScreen } from '../features/tools/ToolListScreen';
import type { BottomTabParams } from '../navigation/routes';
import { BottomTabBar, createTabOptions } from '../ui/layout/BottomTabBar';
import { HomeScreen } from './home/HomeScreen';
import { ProjectListScreen } from './project-list/ProjectListScreen';

const Tab = createBottomTabNavigator<BottomTabParams>();

export function BottomTabs(): ReactElement {
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  useAlerts();

  return (
    <Tab.Navigator tabBar={(props) => <BottomTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(t('home.title'), House)} />
      <Tab.Screen
        name="Projects"
        component={ProjectListScreen}
        options={createTabOptions(t('projects.title'), Building2)}
      />
      <Tab.Screen
        name="Attendance"
        component={isManager ? DayGridScreen : OwnMonthScreen}
        options={createTabOptions(t('attendance.title'), Clock)}
      />
      <Tab.Screen name="Tools" component={ToolListScreen} options={createTabOptions(t('tools.title'), Drill)} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions(t('profile.title'), UserRound)} />
    </Tab.Navigator>
  );
}
