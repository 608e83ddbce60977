import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSignedInServices } from '@/hooks/useSignedInServices';
import type { TabParamList } from '@/types/navigation.types';

import { HelpScreen } from '../tabs/HelpScreen';
import { LeaderboardScreen } from '../tabs/LeaderboardScreen';
import { MapScreen } from '../tabs/MapScreen';
import { ProfileScreen } from '../tabs/ProfileScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  // The tabs stay mounted at the bottom of the stack for as long as the account is active.
  useSignedInServices();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Help" component={HelpScreen} />
      <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
