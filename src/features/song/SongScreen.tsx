import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSong } from '../../database/hooks/useSong';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { transposeSheet } from '../../domain/sheet/transposeSheet';
import type { Song } from '../../domain/song';
import type { RootScreenProps } from '../../navigation/routes';
import { HintDialog } from './HintDialog';
import { SongBody } from './SongBody';
import { SongHeader } from './SongHeader';
import { useWakeLock } from './useWakeLock';

function SongView({ song }: { song: Song }): ReactNode {
  const navigation = useNavigation();
  const [isHintVisible, setIsHintVisible] = useState(false);
  const storedSheet = useMemo(() => parseSheet(song.body), [song.body]);
  const sheet = useMemo(
    () => transposeSheet(storedSheet, song.transpose),
    [storedSheet, song.transpose],
  );
  return (
    <>
      <SongHeader song={song} onShowHint={() => setIsHintVisible(true)}>
        <IconButton
          icon={Pencil}
          label="Edit song"
          onPress={() => navigation.navigate('Editor', { songId: song.id })}
        />
      </SongHeader>
      <SongBody
        key={song.id}
        song={song}
        sheet={sheet}
        isInPlaylist={false}
        isCovered={isHintVisible}
        wrapSheet={content => content}
      />
      {isHintVisible && (
        <HintDialog song={song} onClose={() => setIsHintVisible(false)} />
      )}
    </>
  );
}

export function SongScreen({
  route,
  navigation,
}: RootScreenProps<'Song'>): ReactNode {
  const song = useSong(route.params.songId);
  useWakeLock();

  if (song.data) {
    return (
      <Screen>
        <SongView song={song.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="" />
      {song.isPending && <LoadingState label="Opening song" />}
      {song.isError && (
        <ErrorState
          title="This song couldn’t be opened"
          onRetry={song.refetch}
        />
      )}
      {song.isSuccess && (
        <EmptyState
          drawing={<FretboardDrawing variant="empty" />}
          title="This song is gone"
          message="It’s no longer in your library."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
