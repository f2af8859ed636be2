import { useState } from 'react';
import { createShareEmail } from '../../domain/createShareEmail';
import { formatSongName } from '../../domain/formatSongName';
import { createPrintHtml } from '../../domain/print/createPrintHtml';
import type { ChordSheet } from '../../domain/sheet/types';
import type { Song } from '../../domain/song';
import { useServices } from '../../services/Services';

export type ExportKind = 'print' | 'share';

export interface SongExport {
  /** The export whose system sheet is open. */
  pendingKind: ExportKind | null;
  failedKind: ExportKind | null;
  startExport: (kind: ExportKind) => Promise<void>;
  dismissFailure: () => void;
}

/** Prints or shares the song. `sheet` is its body at the current offset. */
export function useSongExport(song: Song, sheet: ChordSheet): SongExport {
  const { printService, shareService } = useServices();
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);
  const [failedKind, setFailedKind] = useState<ExportKind | null>(null);

  async function startExport(kind: ExportKind): Promise<void> {
    if (pendingKind !== null) {
      return;
    }
    setPendingKind(kind);
    try {
      await (kind === 'print'
        ? printService.printHtml({
            jobName: formatSongName(song),
            html: createPrintHtml(song, sheet),
          })
        : shareService.shareEmail(createShareEmail(song, sheet)));
    } catch {
      setFailedKind(kind);
    } finally {
      setPendingKind(null);
    }
  }

  return {
    pendingKind,
    failedKind,
    startExport,
    dismissFailure: () => setFailedKind(null),
  };
}
