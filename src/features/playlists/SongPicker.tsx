import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { LoadingState } from '../../components/LoadingState';
import { NoMatches } from '../../components/NoMatches';
import { SearchField } from '../../components/SearchField';
import { useSongSearch } from '../../database/hooks/useSongSearch';
import { useSongSummaries } from '../../database/hooks/useSongSummaries';
import type { PlaylistDetail } from '../../domain/playlist';
import { sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { SongPickerRow } from './SongPickerRow';

interface SongPickerProps {
  playlist: PlaylistDetail;
  /** In the order picked. */
  selectedIds: readonly string[];
  onToggle: (songId: string) => void;
}

/** The library as a searchable multi-select. */
export function SongPicker({
  playlist,
  selectedIds,
  onToggle,
}: SongPickerProps): ReactNode {
  const navigation = useNavigation();
  const { gutter, isShort } = useLayout();
  const { width } = useWindowDimensions();
  const margin = Math.max(gutter, (width - sizes.readableWidth) / 2);
  const songs = useSongSummaries();
  const [searchText, setSearchText] = useState('');
  const search = useSongSearch(searchText);
  const isSearching = search.query !== '';
  const existingIds = useMemo(
    () => new Set(playlist.items.map(item => item.songId)),
    [playlist.items],
  );

  if (songs.isPending) {
    return <LoadingState label="Loading songs" />;
  }
  if (songs.isError) {
    return (
      <ErrorState title="Songs couldn’t be loaded" onRetry={songs.refetch} />
    );
  }
  if (songs.data.length === 0) {
    return (
      <EmptyState
        drawing={<FretboardDrawing />}
        title="Your library is empty"
        message="A playlist is made of songs from your library, so add one there first."
      >
        <Button
          label="Go to Library"
          variant="primary"
          onPress={() =>
            navigation.navigate('Home', { screen: 'Library' }, { pop: true })
          }
        />
      </EmptyState>
    );
  }

  function renderList(): ReactNode {
    if (search.isError) {
      return <ErrorState title="The search failed" onRetry={search.retry} />;
    }
    if (isSearching && search.matchCount === 0) {
      return <NoMatches onClear={() => setSearchText('')} />;
    }
    return (
      <FlashList
        // A new query starts at the top.
        key={search.query}
        data={isSearching ? search.results.map(({ song }) => song) : songs.data}
        keyExtractor={song => song.id}
        onEndReached={isSearching ? search.loadNextPage : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: spacing.lg,
        }}
        renderItem={({ item: song, index }) => (
          <SongPickerRow
            song={song}
            searchResult={search.results[index]}
            isInPlaylist={existingIds.has(song.id)}
            selectionIndex={selectedIds.indexOf(song.id)}
            onToggle={() => onToggle(song.id)}
          />
        )}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View
        style={{
          paddingHorizontal: margin,
          paddingTop: isShort ? 0 : spacing.xs,
        }}
      >
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      {renderList()}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
