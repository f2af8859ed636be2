import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { migrateDatabase, NewerSchemaError } from '../../database/migrations';
import { useServices } from '../../services/Services';

/** Renders `children` once the database is open and migrated. */
export function ArchiveGate({ children }: { children: ReactNode }): ReactNode {
  const { database } = useServices();
  // A mutation, so that resetting the queries after a restore does not unmount the app.
  const {
    mutate: openArchive,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => migrateDatabase(database),
  });
  useEffect(() => openArchive(), [openArchive]);

  if (isSuccess) {
    return children;
  }
  return (
    <Screen>
      {error ? (
        <ErrorState
          title="Your songs couldn’t be opened"
          message={
            error instanceof NewerSchemaError
              ? 'They were saved by a newer version of Strumleaf. Update the app to open them.'
              : 'Nothing has been deleted. Check that the device has free storage, then try again.'
          }
          onRetry={openArchive}
        />
      ) : (
        <LoadingState label="Opening your songs" />
      )}
    </Screen>
  );
}
