import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { TabTitle } from '../../components/TabTitle';
import { usePlaylists } from '../../database/hooks/usePlaylists';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { PlaylistDetailView } from './PlaylistDetailView';
import { PlaylistList } from './PlaylistList';
import { PlaylistLoader } from './PlaylistLoader';
import { PlaylistNameDialog } from './PlaylistNameDialog';
import { SetListDrawing } from './SetListDrawing';

export function PlaylistsScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact, isWide, isShort, gutter } = useLayout();
  const playlists = usePlaylists();
  const [selectedId, setSelectedId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const selected =
    playlists.data?.find(({ id }) => id === selectedId) ?? playlists.data?.[0];
  // Stores the default, so that reordering does not change which playlist is shown.
  if (selected && selectedId === undefined) {
    setSelectedId(selected.id);
  }

  function openPlaylist(playlistId: string): void {
    setSelectedId(playlistId);
    if (!isWide) {
      navigation.navigate('Playlist', { playlistId });
    }
  }

  const newButtonProps = {
    label: 'New playlist',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  function renderContent(): ReactNode {
    if (playlists.isPending) {
      return <LoadingState label="Loading playlists" />;
    }
    if (playlists.isError) {
      return (
        <ErrorState
          title="Playlists couldn’t be loaded"
          onRetry={playlists.refetch}
        />
      );
    }
    if (!selected) {
      return (
        <EmptyState
          drawing={<SetListDrawing hasSongs />}
          title="Create a playlist for your next set"
          message="Put songs in order, then swipe from one to the next on stage."
        >
          <Button {...newButtonProps} variant="primary" />
        </EmptyState>
      );
    }
    return (
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.fill}>
          {!isCompact && (
            <Button
              {...newButtonProps}
              style={{
                marginHorizontal: gutter,
                marginVertical: isShort ? spacing.xs : spacing.lg,
              }}
            />
          )}
          <PlaylistList
            playlists={playlists.data}
            selectedId={isWide ? selected.id : undefined}
            onOpen={openPlaylist}
          />
        </View>
        {isWide && (
          <View key={selected.id} style={styles.fill}>
            <PlaylistLoader playlistId={selected.id}>
              {playlist => <PlaylistDetailView playlist={playlist} isPane />}
            </PlaylistLoader>
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      {isCompact && (
        <TabTitle title="Playlists">
          {selected && (
            <Button {...newButtonProps} variant="primary" isLabelHidden />
          )}
        </TabTitle>
      )}
      {renderContent()}
      {isCreating && (
        <PlaylistNameDialog
          onSaved={openPlaylist}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '37%',
    minWidth: 380,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
