import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { SyncStrip } from '../features/sync/SyncStrip';
import { TabBar } from './TabBar';

/** react-native-tab-view under React Navigation's router, which gives each tab its address and a way back. */
function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'fullHistory',
  });
  const names = state.routes.map(({ name }) => name);
  const open = (index: number): void => navigation.navigate(names[index] ?? '');
  return (
    <NavigationContent>
      <TabView
        lazy
        swipeEnabled={false}
        animationEnabled={false}
        tabBarPosition="bottom"
        navigationState={state}
        onIndexChange={open}
        renderScene={({ route }) => (
          <View style={{ flex: 1, display: route === state.routes[state.index] ? 'flex' : 'none' }}>
            {descriptors[route.key]?.render()}
          </View>
        )}
        renderTabBar={() => (
          <View>
            <SyncStrip />
            <TabBar names={names} selected={state.index} onSelect={open} />
          </View>
        )}
      />
    </NavigationContent>
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);
