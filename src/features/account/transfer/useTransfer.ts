import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { discardFailedWrites } from '../../../database/hooks/failedWrites';
import { resetAllQueries } from '../../../database/hooks/queryClient';
import type { BackupMetadata } from '../../../domain/backup/metadata';
import { useServices } from '../../../services/Services';
import { useSessionStore } from '../session/SessionProvider';
import { backUpArchive } from './backUpArchive';
import { restoreArchive } from './restoreArchive';
import type {
  Confirmation,
  Progress,
  TransferContext,
} from './transferContext';

export type TransferKind = 'backup' | 'restore';

export type TransferState =
  | { status: 'running'; progress: Progress }
  | { status: 'confirming'; confirmation: Confirmation; confirm: () => void }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; backup: BackupMetadata };

interface Transfer {
  state: TransferState;
  retry: () => void;
  cancel: () => void;
}

const INITIAL_STATE: TransferState = {
  status: 'running',
  progress: { label: 'Checking your backup', fraction: 0 },
};

/** Starts a transfer on mount, and cancels it on unmount. */
export function useTransfer(kind: TransferKind): Transfer {
  const services = useServices();
  const session = useSessionStore();
  const queryClient = useQueryClient();
  const [state, setState] = useState<TransferState>(INITIAL_STATE);
  const controller = useRef<AbortController>(null);

  const runTransfer = useCallback(
    async (context: TransferContext): Promise<BackupMetadata> => {
      if (kind === 'backup') {
        const { syncedRevision } = session.getState();
        return backUpArchive(services, syncedRevision, context);
      }
      const backup = await restoreArchive(services, context);
      // A retried write would apply a change from before the restore.
      discardFailedWrites();
      resetAllQueries(queryClient);
      return backup;
    },
    [kind, queryClient, services, session],
  );

  const startTransfer = useCallback(async () => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const showState = (nextState: TransferState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    showState(INITIAL_STATE);
    try {
      const backup = await runTransfer({
        signal,
        reportProgress: progress => showState({ status: 'running', progress }),
        requestConfirmation: confirmation =>
          new Promise(confirm =>
            showState({ status: 'confirming', confirmation, confirm }),
          ),
      });
      session.setState({ lastBackup: backup, syncedRevision: backup.revision });
      showState({ status: 'done', backup });
    } catch (error) {
      showState({ status: 'failed', error });
    }
  }, [runTransfer, session]);

  const cancel = useCallback(() => controller.current?.abort(), []);

  useEffect(() => {
    startTransfer();
    return cancel;
  }, [startTransfer, cancel]);

  // The system suspends a transfer when the display turns off.
  const isRunning = state.status === 'running';
  useEffect(() => {
    if (isRunning) {
      services.wakeLock.acquire();
      return () => services.wakeLock.release();
    }
  }, [isRunning, services]);

  return { state, retry: startTransfer, cancel };
}
