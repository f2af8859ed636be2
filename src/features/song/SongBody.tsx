import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { SheetList, type SheetListRef } from '../../components/sheet/SheetList';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { transposeSheet } from '../../domain/sheet/transposeSheet';
import type { Song } from '../../domain/song';
import { useLayout } from '../../theme/useLayout';
import { useSongVideoSession } from '../video/session/useSongVideoSession';
import { VideoSessionContext } from '../video/session/VideoSessionContext';
import { SyncedSectionFrame } from '../video/sheet/SyncedSectionFrame';
import {
  useAutoscrollExclusion,
  useScrollSync,
} from '../video/sheet/useScrollSync';
import { VideoDock } from '../video/VideoDock';
import { SongToolbar } from './SongToolbar';
import { useAutoscroll } from './useAutoscroll';

interface SongBodyProps {
  song: Song;
  /** False while the body is mounted ahead of a swipe. */
  isActive: boolean;
  isInPlaylist: boolean;
  /** Whether a dialog or panel is drawn over the body. */
  isCovered: boolean;
  /** Wraps the sheet alone, without the video and the toolbar. */
  wrapSheet: (sheet: ReactNode) => ReactNode;
}

/** Everything below the header. It is mounted anew for each visit to a song. */
export function SongBody({
  song,
  isActive,
  isInPlaylist,
  isCovered,
  wrapSheet,
}: SongBodyProps): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const storedSheet = useMemo(() => parseSheet(song.body), [song.body]);
  const sheet = useMemo(
    () => transposeSheet(storedSheet, song.transpose),
    [storedSheet, song.transpose],
  );
  const listRef = useAnimatedRef<SheetListRef>();
  const autoscroll = useAutoscroll(listRef, song.scrollSpeed);
  const session = useSongVideoSession(song);
  useScrollSync(session, listRef);
  useAutoscrollExclusion(session, autoscroll.isRunning, autoscroll.stop);

  function handleSheetTouch(): void {
    autoscroll.stop();
    session?.setState({ isScrollSyncSuspended: true });
  }

  const renderSheet = (isNarrow: boolean) =>
    wrapSheet(
      <SheetList
        listRef={listRef}
        sheet={sheet}
        notes={song.notes}
        fontSize={song.fontSize}
        hasLabelColumn={!isNarrow}
        // iOS ignores a tap on the status bar if several scroll views claim it.
        scrollsToTop={isActive}
        RowFrame={session ? SyncedSectionFrame : undefined}
        ListEmptyComponent={
          <EmptyState
            drawing={<FretboardDrawing variant="empty" />}
            title="No lyrics or chords yet"
            message="Type them in, or paste a chord sheet."
          >
            <Button
              label="Add lyrics and chords"
              onPress={() => navigation.navigate('Editor', { songId: song.id })}
            />
          </EmptyState>
        }
        {...autoscroll.scrollProps}
        onTouchStart={handleSheetTouch}
        onScrollBeginDrag={handleSheetTouch}
      />,
    );

  const renderToolbar = (isNarrow: boolean) => (
    <SongToolbar
      song={song}
      isCompact={isNarrow}
      isScrolling={autoscroll.isRunning}
      onToggleScrolling={
        autoscroll.isRunning ? autoscroll.stop : autoscroll.start
      }
    />
  );

  if (session === null) {
    return (
      <View style={styles.fill}>
        {renderSheet(isCompact)}
        {renderToolbar(isCompact)}
      </View>
    );
  }
  return (
    <VideoSessionContext key={session.videoId} value={session}>
      <VideoDock
        sections={sheet.sections}
        transpose={song.transpose}
        isActive={isActive}
        isInPlaylist={isInPlaylist}
        isCovered={isCovered}
        isAutoscrolling={autoscroll.isRunning}
        onStopAutoscroll={autoscroll.stop}
        onEditLink={() =>
          navigation.navigate('Editor', {
            songId: song.id,
            focusedField: 'videoUrl',
          })
        }
        renderSheet={renderSheet}
        renderToolbar={renderToolbar}
      />
    </VideoSessionContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
