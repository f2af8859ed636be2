import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSettings } from '../../database/hooks/useSettings';
import { getSongQueryOptions } from '../../database/hooks/useSong';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import { getDraftKey, readDraft } from './drafts';
import { EditorForm } from './EditorForm';

export function EditorScreen({ route }: RootScreenProps<'Editor'>): ReactNode {
  const { database, keyValueStore } = useServices();
  const { focusedField, ...target } = route.params;
  const { songId } = target;
  const draftKey = getDraftKey(target);
  const screenTitle = songId ? 'Edit song' : 'New song';

  const settings = useSettings();
  const song = useQuery({
    ...getSongQueryOptions(database, songId ?? ''),
    enabled: songId !== undefined,
  });
  const draft = useQuery({
    queryKey: [draftKey],
    queryFn: () => readDraft(keyValueStore, target),
    gcTime: 0,
  });

  // The draft of a song that no longer exists is saved as a new song.
  const storedSong = songId === undefined ? null : song.data;
  if (settings.data && storedSong !== undefined && draft.data !== undefined) {
    return (
      <Screen>
        <EditorForm
          key={draftKey}
          screenTitle={screenTitle}
          target={target}
          song={storedSong}
          draft={draft.data}
          settings={settings.data}
          focusedField={focusedField}
        />
      </Screen>
    );
  }

  const failedQueries = [settings, song].filter(query => query.isError);
  return (
    <Screen>
      <ScreenHeader title={screenTitle} isCancelable />
      {failedQueries.length > 0 ? (
        <ErrorState
          title="The editor couldn’t be opened"
          onRetry={() => failedQueries.forEach(query => query.refetch())}
        />
      ) : (
        <LoadingState label="Opening the editor" />
      )}
    </Screen>
  );
}
