import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { useVideoState } from '../session/VideoSessionContext';
import type { VideoState } from '../session/videoState';
import { PlaybackNotice } from './PlaybackNotice';
import { RatePresets } from './RateButtons';
import { selectStatusText } from './selectStatusText';
import { StudyToggles } from './StudyToggles';
import { Timeline } from './Timeline';
import { TransportButtons } from './TransportButtons';
import { TRACK_INSET } from './useTimelineGesture';
import { ElapsedTime, TotalTime } from './VideoTimes';

interface WideControlsProps {
  capoHint: string | null;
  onCollapse: () => void;
}

function selectTip(state: VideoState): string {
  if (state.isLive) {
    return 'Link a recording of this song to practice with it.';
  }
  return state.syncPoints.length > 0
    ? 'Tap a time beside a section to play from there.'
    : 'Mark the sections, and the sheet follows the video.';
}

/** The controls beside the player. */
export function WideControls({
  capoHint,
  onCollapse,
}: WideControlsProps): ReactNode {
  const statusText = useVideoState(selectStatusText);
  const tip = useVideoState(selectTip);
  return (
    <View style={styles.controls}>
      <View>
        <View style={styles.statusRow}>
          <Text variant="label" numberOfLines={1} style={styles.status}>
            {statusText}
          </Text>
          <ElapsedTime />
          <TotalTime prefix=" / " />
        </View>
        <PlaybackNotice>
          <View style={styles.timeline}>
            <Timeline />
          </View>
        </PlaybackNotice>
        <TransportButtons onCollapse={onCollapse}>
          <RatePresets includesCurrentRate />
        </TransportButtons>
      </View>
      <StudyToggles includesLoop />

      <Text variant="caption" color="textSecondary">
        {capoHint ?? tip}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  statusRow: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
  timeline: { marginHorizontal: -TRACK_INSET },
});
