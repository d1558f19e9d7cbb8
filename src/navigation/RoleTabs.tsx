import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from './params';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabStrip = (props: BottomTabBarProps) => <TabStrip {...props} />;

export function RoleTabs() {
  return (
    <Tab.Navigator tabBar={renderTabStrip} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
