import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import type { ViewName, ViewRoutes } from './routes';
import { inScene } from './Scene';
import TabBar from './shell/TabBar';
import { views } from './views';

const Tabs = createBottomTabNavigator<ViewRoutes>();

const tabBar = ({ state }: BottomTabBarProps) => (
  <TabBar view={state.routes[state.index].name as ViewName} />
);

export default function LibraryTabs() {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={tabBar}
      screenLayout={inScene}
      screenOptions={{ headerShown: false }}
    >
      {views.map(({ name, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen as ComponentType}
        />
      ))}
    </Tabs.Navigator>
  );
}
