import { useState } from 'react';
import { createShareEmail } from '../../domain/createShareEmail';
import { formatSongName } from '../../domain/formatSongName';
import { createPrintHtml } from '../../domain/print/createPrintHtml';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { transposeSheet } from '../../domain/sheet/transposeSheet';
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

/** Prints or shares the song at its current offset. */
export function useSongExport(song: Song): SongExport {
  const { printService, shareService } = useServices();
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);
  const [failedKind, setFailedKind] = useState<ExportKind | null>(null);

  async function startExport(kind: ExportKind): Promise<void> {
    if (pendingKind !== null) {
      return;
    }
    setPendingKind(kind);
    try {
      const sheet = transposeSheet(parseSheet(song.body), song.transpose);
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
