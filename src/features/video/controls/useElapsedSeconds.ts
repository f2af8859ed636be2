import { useVideoState } from '../session/VideoSessionContext';

/** The time under the finger while scrubbing, else the position, in whole seconds. */
export function useElapsedSeconds(): number {
  return useVideoState(state =>
    Math.floor(state.scrubSeconds ?? state.positionSeconds),
  );
}
