import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  scrollTo,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import type { SheetListRef } from '../../../components/sheet/SheetList';
import { getScrollSyncOffset } from '../../../domain/video/getScrollSyncOffset';
import { findSyncInterval } from '../../../domain/video/syncPoints';
import type { VideoSession } from '../session/VideoSession';
import { selectCanScrollSync, type VideoState } from '../session/videoState';

/** Slightly longer than the interval between time reports, so steps join up. */
const SCROLL_DURATION_MS = 260;
/** A shorter move is a step through a long section, and so is not eased. */
const MIN_JUMP_DISTANCE = 24;

function isScrollSyncActive(state: VideoState): boolean {
  return selectCanScrollSync(state) && !state.isScrollSyncSuspended;
}

function findTargetOffset(
  list: SheetListRef,
  state: VideoState,
): number | null {
  const interval = findSyncInterval(state.syncPoints, state.positionSeconds);
  if (!interval) {
    return 0;
  }
  const { sectionIndex, timeSeconds } = interval.syncPoint;
  const rowIndexes = (list.props.data ?? []).flatMap((row, index) =>
    row.sectionIndex === sectionIndex ? [index] : [],
  );
  const firstRow =
    rowIndexes.length > 0 && list.getLayout(Math.min(...rowIndexes));
  const lastRow = firstRow && list.getLayout(Math.max(...rowIndexes));
  if (!firstRow || !lastRow) {
    return null;
  }
  const sectionSeconds =
    (interval.endSeconds ?? state.durationSeconds) - timeSeconds;
  return getScrollSyncOffset({
    sectionTop: list.getFirstItemOffset() + firstRow.y,
    sectionHeight: lastRow.y + lastRow.height - firstRow.y,
    viewportHeight: list.getWindowSize().height,
    progress:
      sectionSeconds > 0
        ? (state.positionSeconds - timeSeconds) / sectionSeconds
        : 0,
  });
}

/** Scrolls the sheet with the video's time, without a render. */
export function useScrollSync(
  session: VideoSession | null,
  listRef: AnimatedRef<SheetListRef>,
): void {
  const offset = useSharedValue(0);
  useAnimatedReaction(
    () => offset.get(),
    (value, previous) => {
      if (previous !== null && value !== previous) {
        scrollTo(listRef, 0, value, false);
      }
    },
  );

  useEffect(() => {
    let lastTarget: number | null = null;
    let remeasureTimer: ReturnType<typeof setTimeout> | undefined;

    function scrollToPosition(state: VideoState): void {
      const list = listRef.current;
      const target = list && findTargetOffset(list, state);
      if (!list || target === null || target === lastTarget) {
        return;
      }
      const isJump =
        lastTarget === null ||
        Math.abs(target - lastTarget) >= MIN_JUMP_DISTANCE;
      if (isJump) {
        offset.set(list.getAbsoluteLastScrollOffset());
      }
      lastTarget = target;
      offset.set(
        withTiming(target, {
          duration: SCROLL_DURATION_MS,
          easing: isJump ? Easing.inOut(Easing.quad) : Easing.linear,
        }),
      );
      // Rows that were off screen had estimated heights, so the target can move.
      clearTimeout(remeasureTimer);
      remeasureTimer = setTimeout(
        () => scrollToPosition(state),
        2 * SCROLL_DURATION_MS,
      );
    }

    function stopScrolling(): void {
      lastTarget = null;
      clearTimeout(remeasureTimer);
      cancelAnimation(offset);
    }

    const unsubscribe = session?.store.subscribe((state, previous) => {
      if (!isScrollSyncActive(state)) {
        if (isScrollSyncActive(previous)) {
          stopScrolling();
        }
        return;
      }
      if (state.playbackState !== previous.playbackState) {
        lastTarget = null;
      }
      // Opening a song leaves it at the top; only playback and the user move it.
      const isSwitchedOn =
        !isScrollSyncActive(previous) && previous.isPlayerAvailable;
      if (isSwitchedOn || state.positionSeconds !== previous.positionSeconds) {
        scrollToPosition(state);
      }
    });
    return () => {
      unsubscribe?.();
      stopScrolling();
    };
  }, [session, listRef, offset]);
}

/** Follow and autoscroll exclude each other: starting one stops the other. */
export function useAutoscrollExclusion(
  session: VideoSession | null,
  isAutoscrolling: boolean,
  stopAutoscroll: () => void,
): void {
  useEffect(() => {
    if (!session || !isAutoscrolling) {
      return;
    }
    if (session.state.syncPoints.length > 0) {
      session.setState({ isScrollSyncEnabled: false });
    }
    return session.store.subscribe(state => {
      if (selectCanScrollSync(state)) {
        stopAutoscroll();
      }
    });
  }, [session, isAutoscrolling, stopAutoscroll]);
}
