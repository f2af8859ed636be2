import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeApiError } from '../../api/describeApiError';
import { searchTracks } from '../../api/importApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormPage } from '../../components/FormPage';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { LabeledSection } from '../../components/LabeledSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useRemoteForm } from '../../components/useRemoteForm';
import { useServices } from '../../services/Services';
import { useIsOnline } from '../../services/useIsOnline';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { TrackList, TrackListPlaceholder } from './TrackList';
import { trackQuerySchema } from './trackQuerySchema';

export function ImportScreen(): ReactNode {
  const { api } = useServices();
  const { isCompact } = useLayout();
  const isOffline = useIsOnline() === false;
  const form = useRemoteForm({
    initialValues: { artist: '', title: '' },
    schema: trackQuerySchema,
    send: query => searchTracks(api, query),
  });
  const search = form.request;

  function renderResults(): ReactNode {
    if (isOffline) {
      return (
        <EmptyState
          drawing={<FretboardDrawing variant="brokenString" />}
          title="Import needs a connection"
          message="Search again when you’re back online. Your own songs still work."
        />
      );
    }
    if (search.isIdle) {
      return (
        <EmptyState
          drawing={<FretboardDrawing />}
          title="Start from the lyrics"
          message="Pick a track, then add your chords."
        />
      );
    }
    if (search.isPending) {
      return <TrackListPlaceholder />;
    }
    if (search.isError) {
      const failure = describeApiError(search.error, 'Import');
      return (
        <EmptyState
          drawing={<FretboardDrawing variant="brokenString" />}
          title={failure.title}
          message={failure.message}
        >
          {failure.isRetryable && (
            <Button label="Retry" onPress={form.submit} />
          )}
        </EmptyState>
      );
    }
    return search.data.length === 0 ? (
      <EmptyState
        drawing={<FretboardDrawing variant="empty" />}
        title="No tracks found"
        message="Check the spelling, or search by the artist or the title alone."
      />
    ) : (
      <TrackList tracks={search.data} />
    );
  }

  const fields = (
    <View style={isCompact ? styles.fieldColumn : styles.fieldRow}>
      <View style={!isCompact && styles.field}>
        <TextField
          label="Artist"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getFieldProps('artist')}
        />
      </View>
      <View style={!isCompact && styles.field}>
        <TextField
          label="Title"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getFieldProps('title')}
          returnKeyType="search"
        />
      </View>
      <Button
        label="Search"
        icon={Search}
        variant="primary"
        disabled={isOffline}
        isBusy={search.isPending}
        onPress={form.submit}
        style={styles.search}
      />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title="Import from web" />
      <FormPage>
        {isCompact ? (
          fields
        ) : (
          <LabeledSection label="Find a song">{fields}</LabeledSection>
        )}
        {renderResults()}
      </FormPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldColumn: { gap: spacing.md },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
  field: { flex: 1 },
  search: { marginTop: spacing.md },
});
