import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { PlaylistsScreen } from '../features/playlists/PlaylistsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useLayout } from '../theme/useLayout';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParams } from './routes';

const Tab = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Screen>
      <Tab.Navigator
        tabBar={props => <HomeTabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isCompact ? 'bottom' : 'top',
        }}
      >
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Playlists" component={PlaylistsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </Screen>
  );
}
