import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TAB_NAMES } from './tabNames';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function EmptyScreen(): null {
  return null;
}

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <View style={{ flexDirection: 'row', height: 64 }}>
      {state.routes.map(({ name }, index) => (
        <Pressable
          key={name}
          role="tab"
          aria-label={name}
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(name)}
          style={{ flex: 1 }}
        />
      ))}
    </View>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, lazy: false }}>
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={EmptyScreen} />
      ))}
    </Tab.Navigator>
  );
}

/** The baseline of a tab switch: the app's two navigators, five empty screens and a blank bar. */
export function EmptyTabs(): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
