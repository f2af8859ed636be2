import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SongContent } from '../domain/song';

export type HomeTabParams = {
  Library: undefined;
  Playlists: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** `songId` is the song that opens first; the screen then moves through the playlist. */
  Song: { songId: string; playlistId?: string };
  Playlist: { playlistId: string };
  AddSongs: { playlistId: string };
  Editor: {
    /** The song to edit; a new song is created without it. */
    songId?: string;
    /** The start of a new song whose source is the web. */
    importedSong?: Pick<SongContent, 'title' | 'author' | 'body'>;
    focusedField?: 'videoUrl';
  };
  /** Settings on top of a song, so that Back returns to the song. */
  StackedSettings: undefined;
  FontLicenses: undefined;
  Import: undefined;
  Account: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
