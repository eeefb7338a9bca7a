import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { IslandScreen } from '../screens/IslandScreen';
import { MapScreen } from '../screens/MapScreen';
import { RecapScreen } from '../screens/RecapScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useWalkNavigation } from './useWalkNavigation';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useWalkNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Island" component={IslandScreen} />
      <Tab.Screen name="Recap" component={RecapScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
