import { useEffect, useLayoutEffect } from 'react';
import { useHasTransitionEnded } from '../../../navigation/useHasTransitionEnded';
import { useIsOnline } from '../../../services/useIsOnline';
import { setHidden } from '../session/playbackActions';
import { retryLoad } from '../session/playerConnection';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import type { PlayerFailure } from '../session/videoState';
import { useIsScreenVisible } from './useIsScreenVisible';

export type VideoProblem = PlayerFailure | 'offline';

/** Returns why the video cannot be played, and retries a failure on reconnect. */
export function useVideoProblem(): VideoProblem | null {
  const session = useVideoSession();
  const isOffline = useIsOnline() === false;
  const failure = useVideoState(state => state.failure);
  useLayoutEffect(() => {
    if (!isOffline) {
      retryLoad(session);
    }
  }, [session, isOffline]);
  return isOffline ? 'offline' : failure;
}

interface PlayerConditions {
  isAvailable: boolean;
  isActive: boolean;
  isCovered: boolean;
}

/**
 * Keeps the player from playing unseen, and returns whether to mount it. A
 * player that has loaded stays mounted while unavailable, so it need not reload.
 */
export function useShouldMountPlayer({
  isAvailable,
  isActive,
  isCovered,
}: PlayerConditions): boolean {
  const session = useVideoSession();
  const isSongVisible = useIsScreenVisible() && isActive;
  const isHidden = !isSongVisible || isCovered || !isAvailable;
  const hasTransitionEnded = useHasTransitionEnded();
  const isReady = useVideoState(state => state.isReady);

  useLayoutEffect(
    () => session.setState({ isPlayerAvailable: isAvailable }),
    [session, isAvailable],
  );
  useEffect(() => setHidden(session, isHidden), [session, isHidden]);
  return isReady || (isAvailable && isSongVisible && hasTransitionEnded);
}
