import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme/tokens';
import { useVideoState } from '../session/VideoSessionContext';
import { PlaybackNotice } from './PlaybackNotice';
import { CurrentRateButton } from './RateButtons';
import { selectStatusText } from './selectStatusText';
import { LoopIconToggle } from './StudyToggles';
import { Timeline } from './Timeline';
import { TransportButtons } from './TransportButtons';
import { ElapsedTime, TotalTime } from './VideoTimes';

/** Seven touch targets and the row's padding. */
const FULL_ROW_MIN_WIDTH = 7 * sizes.touchTarget + 2 * spacing.xxs;

/** The controls below the player. */
export function CompactControls({
  onCollapse,
}: {
  onCollapse: () => void;
}): ReactNode {
  const isRateButtonVisible = useWindowDimensions().width >= FULL_ROW_MIN_WIDTH;
  // Without a duration there is no scale to draw the loop on.
  const statusText = useVideoState(state =>
    state.durationSeconds > 0 && state.isReady ? '' : selectStatusText(state),
  );
  return (
    <View style={styles.controls}>
      <View style={styles.timelineSlot}>
        <PlaybackNotice>
          <View style={styles.timelineRow}>
            <ElapsedTime />
            <View style={styles.timeline}>
              {statusText === '' ? (
                <Timeline />
              ) : (
                <Text
                  variant="label"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.status}
                >
                  {statusText}
                </Text>
              )}
            </View>
            <TotalTime />
          </View>
        </PlaybackNotice>
      </View>
      <View style={styles.transport}>
        <TransportButtons onCollapse={onCollapse}>
          {isRateButtonVisible && <CurrentRateButton />}
          <LoopIconToggle />
        </TransportButtons>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1 },
  // The shortest landscape windows have no room for this row's full height.
  timelineSlot: {
    flexShrink: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
  },
  timelineRow: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  timeline: { flex: 1 },
  status: { textAlign: 'center' },
  transport: { paddingHorizontal: spacing.xxs },
});
