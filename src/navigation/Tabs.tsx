import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WeakScreen } from '@/screens/weak/WeakScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Weak" component={WeakScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
