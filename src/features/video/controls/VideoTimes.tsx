import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../domain/video/formatTime';
import { useVideoState } from '../session/VideoSessionContext';
import { useElapsedSeconds } from './useElapsedSeconds';

export function ElapsedTime(): ReactNode {
  return <Text variant="mono">{formatTime(useElapsedSeconds())}</Text>;
}

export function TotalTime({ prefix = '' }: { prefix?: string }): ReactNode {
  const durationSeconds = useVideoState(state => state.durationSeconds);
  return (
    <Text variant="mono" color="textSecondary">
      {prefix + (durationSeconds > 0 ? formatTime(durationSeconds) : '-:--')}
    </Text>
  );
}
