import type { SyncPoint } from './videoStudy';

/** Two sections cannot start this close together: the later tap corrects the earlier. */
const MIN_SYNC_POINT_DISTANCE_SECONDS = 1;

export interface SyncInterval {
  syncPoint: SyncPoint;
  /** The next sync point's time, or null after the last one. */
  endSeconds: number | null;
}

export function sortSyncPoints(syncPoints: readonly SyncPoint[]): SyncPoint[] {
  return [...syncPoints].sort((a, b) => a.timeSeconds - b.timeSeconds);
}

/** Inserts `added` in time order, replacing the sync points that are too close. */
export function insertSyncPoint(
  syncPoints: readonly SyncPoint[],
  added: SyncPoint,
): SyncPoint[] {
  const retained = syncPoints.filter(
    point =>
      Math.abs(point.timeSeconds - added.timeSeconds) >=
      MIN_SYNC_POINT_DISTANCE_SECONDS,
  );
  return sortSyncPoints([...retained, added]);
}

/** `syncPoints` must be sorted. Returns null before the first one. */
export function findSyncInterval(
  syncPoints: readonly SyncPoint[],
  timeSeconds: number,
): SyncInterval | null {
  const nextIndex = syncPoints.findIndex(
    point => point.timeSeconds > timeSeconds,
  );
  const syncPoint =
    syncPoints[(nextIndex < 0 ? syncPoints.length : nextIndex) - 1];
  return syncPoint
    ? { syncPoint, endSeconds: syncPoints[nextIndex]?.timeSeconds ?? null }
    : null;
}
