import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../features/account/AccountScreen';
import { DraftRecoveryPrompt } from '../features/editor/DraftRecoveryPrompt';
import { EditorScreen } from '../features/editor/EditorScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { AddSongsScreen } from '../features/playlists/AddSongsScreen';
import { PlaylistScreen } from '../features/playlists/PlaylistScreen';
import { FontLicensesScreen } from '../features/settings/FontLicensesScreen';
import { StackedSettingsScreen } from '../features/settings/SettingsScreen';
import { SongScreen } from '../features/song/SongScreen';
import { useColors } from '../theme/ThemeProvider';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // From iOS 26 a swipe anywhere means Back, which competes with sliders and tab blocks.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen
          name="Song"
          component={SongScreen}
          // iOS would take the swipe to the previous song for Back.
          options={({ route }) => ({
            gestureEnabled: route.params.playlistId === undefined,
          })}
        />
        <Stack.Screen name="Playlist" component={PlaylistScreen} />
        <Stack.Screen name="AddSongs" component={AddSongsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen
          name="StackedSettings"
          component={StackedSettingsScreen}
        />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="FontLicenses" component={FontLicensesScreen} />
      </Stack.Navigator>
      <DraftRecoveryPrompt />
    </NavigationContainer>
  );
}
