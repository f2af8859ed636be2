import {
  clampToVideo,
  roundToTimeStep,
  TIME_STEP_SECONDS,
} from '../../../domain/video/loop';
import {
  insertSyncPoint,
  sortSyncPoints,
} from '../../../domain/video/syncPoints';
import {
  MAX_SYNC_POINT_COUNT,
  type SyncPoint,
} from '../../../domain/video/videoStudy';
import { estimatePosition, playFrom } from './playbackActions';
import type { VideoSession } from './VideoSession';
import { selectIsMarking, selectIsScrollSyncOn } from './videoState';

function editSyncPoints(
  session: VideoSession,
  syncPoints: SyncPoint[],
  selectedSyncPoint: SyncPoint | null,
): void {
  const { state } = session;
  session.updateStudy({
    syncPoints,
    selectedSyncPoint,
    syncPointUndoStack: [...state.syncPointUndoStack, state.syncPoints],
  });
}

export function addSyncPoint(
  session: VideoSession,
  sectionIndex: number,
): void {
  // Rounding down keeps the playhead inside the section that was just marked.
  const timeSeconds = Math.floor(estimatePosition(session) * 10) / 10;
  const added = { sectionIndex, timeSeconds };
  const syncPoints = insertSyncPoint(session.state.syncPoints, added);
  if (syncPoints.length <= MAX_SYNC_POINT_COUNT) {
    editSyncPoints(session, syncPoints, added);
  }
}

export function adjustSelectedSyncPoint(
  session: VideoSession,
  direction: 1 | -1,
): void {
  const {
    syncPoints,
    selectedSyncPoint: selected,
    durationSeconds,
  } = session.state;
  if (!selected) {
    return;
  }
  const timeSeconds = roundToTimeStep(
    clampToVideo(
      selected.timeSeconds + direction * TIME_STEP_SECONDS,
      durationSeconds,
    ),
  );
  if (syncPoints.every(point => point.timeSeconds !== timeSeconds)) {
    const adjusted = { ...selected, timeSeconds };
    editSyncPoints(
      session,
      sortSyncPoints(
        syncPoints.map(point => (point === selected ? adjusted : point)),
      ),
      adjusted,
    );
  }
}

export function deleteSelectedSyncPoint(session: VideoSession): void {
  const { syncPoints, selectedSyncPoint } = session.state;
  editSyncPoints(
    session,
    syncPoints.filter(point => point !== selectedSyncPoint),
    null,
  );
}

export function undoSyncPointEdit(session: VideoSession): void {
  const { syncPointUndoStack } = session.state;
  const syncPoints = syncPointUndoStack[syncPointUndoStack.length - 1];
  if (syncPoints) {
    session.updateStudy({
      syncPoints,
      selectedSyncPoint: null,
      syncPointUndoStack: syncPointUndoStack.slice(0, -1),
    });
  }
}

/** Plays from `syncPoint`, and in Mark mode also selects it for editing. */
export function activateSyncPoint(
  session: VideoSession,
  syncPoint: SyncPoint,
): void {
  if (selectIsMarking(session.state)) {
    session.setState({ selectedSyncPoint: syncPoint });
  }
  playFrom(session, syncPoint.timeSeconds);
}

export function toggleMarking(session: VideoSession): void {
  session.setState({
    panel: session.state.panel === 'syncPoints' ? null : 'syncPoints',
    selectedSyncPoint: null,
    isScrollSyncSuspended: false,
  });
}

/** Without sync points there is nothing to follow, so Mark mode opens. */
export function toggleScrollSync(session: VideoSession): void {
  const { state } = session;
  session.setState({
    isScrollSyncEnabled: !selectIsScrollSyncOn(state),
    isScrollSyncSuspended: false,
    panel: state.syncPoints.length === 0 ? 'syncPoints' : state.panel,
  });
}
