import { ApiError } from '../../../api/ApiError';

export interface Progress {
  label: string;
  /** From 0 to 1, over the whole transfer. */
  fraction: number;
  /** True once local data is being replaced, which cannot be cancelled. */
  isCommitting?: boolean;
}

export interface Confirmation {
  title: string;
  paragraphs: string[];
  confirmLabel: string;
}

/** How a backup or a restore communicates with its dialog. */
export interface TransferContext {
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
  /** Resolves when the user confirms. Declining aborts `signal` instead. */
  requestConfirmation(confirmation: Confirmation): Promise<void>;
}

/** The share of the progress bar that one stage of a transfer fills. */
export interface Stage {
  label: string;
  startFraction: number;
  endFraction: number;
}

export function getStageProgress(
  { label, startFraction, endFraction }: Stage,
  completedCount: number,
  totalCount: number,
): Progress {
  const share = Math.min(1, completedCount / Math.max(1, totalCount));
  return {
    label,
    fraction: startFraction + share * (endFraction - startFraction),
  };
}

/** Lets the dialog render `progress` and handle a press, then throws if that cancelled the transfer. */
export async function reportAndYield(
  context: TransferContext,
  progress: Progress,
): Promise<void> {
  context.reportProgress(progress);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (context.signal.aborted) {
    throw new ApiError('cancelled');
  }
}
