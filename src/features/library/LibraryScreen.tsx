import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { LoadingState } from '../../components/LoadingState';
import { NoMatches } from '../../components/NoMatches';
import { SearchField } from '../../components/SearchField';
import { TabTitle } from '../../components/TabTitle';
import { usePrefetchSong } from '../../database/hooks/useSong';
import { useSongSearch } from '../../database/hooks/useSongSearch';
import { useSongSummaries } from '../../database/hooks/useSongSummaries';
import type { SongSummary } from '../../domain/song';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AuthorList } from './AuthorList';
import { DeleteSongDialog } from './DeleteSongDialog';
import { SearchResultList } from './SearchResultList';

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const { isCompact, isShort, gutter } = useLayout();
  const songs = useSongSummaries();
  const [searchText, setSearchText] = useState('');
  const search = useSongSearch(searchText);
  const [songToDelete, setSongToDelete] = useState<SongSummary | null>(null);
  const prefetchSong = usePrefetchSong();
  const openSong = useCallback(
    async ({ id: songId }: SongSummary) => {
      await prefetchSong(songId);
      navigation.navigate('Song', { songId });
    },
    [navigation, prefetchSong],
  );
  const hasSongs = Boolean(songs.data?.length);
  const areLabelsHidden = hasSongs && isCompact;

  const newSongButton = (
    <Button
      label="New song"
      icon={Plus}
      variant="primary"
      isLabelHidden={areLabelsHidden}
      onPress={() => navigation.navigate('Editor', {})}
    />
  );
  const importButton = (
    <Button
      label="Import from web"
      icon={Globe}
      variant={areLabelsHidden ? 'plain' : 'secondary'}
      isLabelHidden={areLabelsHidden}
      onPress={() => navigation.navigate('Import')}
    />
  );

  function renderContent(): ReactNode {
    if (songs.isPending) {
      return <LoadingState label="Loading songs" />;
    }
    if (songs.isError) {
      return (
        <ErrorState title="Songs couldn’t be loaded" onRetry={songs.refetch} />
      );
    }
    if (!hasSongs) {
      return (
        <EmptyState
          drawing={<FretboardDrawing />}
          title="No songs yet"
          message="Type in a song, paste a chord sheet, or start from lyrics on the web."
        >
          {newSongButton}
          {importButton}
        </EmptyState>
      );
    }
    if (search.isError) {
      return <ErrorState title="The search failed" onRetry={search.retry} />;
    }
    const actions = { onOpen: openSong, onDelete: setSongToDelete };
    if (search.query === '') {
      return <AuthorList songs={songs.data} {...actions} />;
    }
    return search.matchCount === 0 ? (
      <NoMatches onClear={() => setSearchText('')} />
    ) : (
      <SearchResultList search={search} {...actions} />
    );
  }

  return (
    <View style={styles.screen}>
      {isCompact && (
        <TabTitle title="Library">
          {hasSongs && importButton}
          {hasSongs && newSongButton}
        </TabTitle>
      )}
      {hasSongs && (
        <View
          style={[
            styles.toolbar,
            { paddingHorizontal: gutter },
            !isCompact && { paddingTop: isShort ? spacing.xs : spacing.lg },
          ]}
        >
          <View style={[styles.search, !isCompact && styles.searchBeside]}>
            <SearchField value={searchText} onChangeText={setSearchText} />
          </View>
          {!isCompact && importButton}
          {!isCompact && newSongButton}
        </View>
      )}
      {renderContent()}
      {songToDelete && (
        <DeleteSongDialog
          song={songToDelete}
          onClose={() => setSongToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  searchBeside: { marginRight: spacing.lg },
});
