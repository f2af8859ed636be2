import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { VideoSession } from './VideoSession';
import type { VideoState } from './videoState';

/** Null for a song without a video. */
export const VideoSessionContext = createContext<VideoSession | null>(null);

export function useVideoSession(): VideoSession {
  const session = useContext(VideoSessionContext);
  if (session === null) {
    throw new Error('useVideoSession requires a VideoSessionContext provider');
  }
  return session;
}

/** Renders only when the selected value changes, so select no raw position. */
export function useVideoState<Value>(
  select: (state: VideoState) => Value,
): Value {
  return useStore(useVideoSession().store, select);
}
