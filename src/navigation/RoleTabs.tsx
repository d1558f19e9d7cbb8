import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { isStaff } from '@topoff/core/permissions';
import { GoalsAndMessagesScreen } from '../screens/goals/GoalsAndMessagesScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { useUser } from '../state/useAccount';
import { useUnreadCount } from '../state/useInbox';
import type { TabParams } from './params';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabStrip = (props: BottomTabBarProps) => <TabStrip {...props} />;

export function RoleTabs() {
  const { role } = useUser();
  const isAthlete = role === 'athlete';
  const unread = { tabBarBadge: useUnreadCount() };
  return (
    <Tab.Navigator tabBar={renderTabStrip} screenOptions={{ headerShown: false }}>
      {isAthlete && <Tab.Screen name="Today" getComponent={() => TodayScreen} />}
      {isAthlete && <Tab.Screen name="Schedule" getComponent={() => ScheduleScreen} />}
      {!isAthlete && <Tab.Screen name="Roster" getComponent={() => RosterScreen} />}
      {isStaff(role) && <Tab.Screen name="Teams" getComponent={() => TeamsScreen} />}
      {isAthlete && (
        <Tab.Screen
          name="GoalsAndMessages"
          getComponent={() => GoalsAndMessagesScreen}
          options={unread}
        />
      )}
      {!isAthlete && (
        <Tab.Screen name="Messages" getComponent={() => MessagesScreen} options={unread} />
      )}
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
