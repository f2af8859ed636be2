import { create } from 'zustand';

type Write = () => Promise<void>;

export class FailedWritesError extends Error {
  constructor() {
    super('The database lacks writes that await a retry');
  }
}

/** The writes that await Retry, by key. */
export const useFailedWrites = create<Record<string, Write>>(() => ({}));

/**
 * Runs a write whose result the screen already shows. A failure is kept for
 * Retry, until a later write with the same `key` supersedes it.
 */
export async function runWrite(key: string, write: Write): Promise<void> {
  try {
    await write();
    discardFailedWrite(key);
  } catch {
    useFailedWrites.setState({ [key]: write });
  }
}

export function hasFailedWrites(writes: Record<string, Write>): boolean {
  return Object.keys(writes).length > 0;
}

/** Returns whether every write is stored now. */
export async function retryFailedWrites(): Promise<boolean> {
  const failedWrites = Object.entries(useFailedWrites.getState());
  await Promise.all(failedWrites.map(([key, write]) => runWrite(key, write)));
  return !hasFailedWrites(useFailedWrites.getState());
}

export function discardFailedWrite(key: string): void {
  const { [key]: discardedWrite, ...otherWrites } = useFailedWrites.getState();
  if (discardedWrite) {
    useFailedWrites.setState(otherWrites, true);
  }
}

export function discardFailedWrites(): void {
  useFailedWrites.setState({}, true);
}
