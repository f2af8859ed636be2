import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { formatPreciseTime } from '../../../domain/video/formatTime';
import { MAX_ITERATION_DELAY_MS } from '../../../domain/video/videoStudy';
import { spacing } from '../../../theme/tokens';
import { selectIterationText } from '../controls/selectStatusText';
import {
  adjustLoopBoundary,
  replaceLoop,
  setLoopEnd,
  setLoopStart,
} from '../session/loopActions';
import { estimatePosition } from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import type { VideoState } from '../session/videoState';
import { PANEL_ITEM_STYLE } from './panelItemStyle';
import { RangeStepper, Stepper } from './Stepper';

const ITERATION_DELAY_RANGE_MS = {
  min: 0,
  max: MAX_ITERATION_DELAY_MS,
  step: 500,
};

function formatBoundary(timeSeconds: number | null): string {
  return timeSeconds === null ? '-:--' : formatPreciseTime(timeSeconds);
}

function selectSummary(state: VideoState): string {
  if (state.loop) {
    return state.loop.isEnabled ? selectIterationText(state) : 'Loop is off';
  }
  return state.pendingLoopStartSeconds === null
    ? 'Set A where it starts'
    : 'Set B where it ends';
}

export function LoopPanel(): ReactNode {
  const session = useVideoSession();
  const startSeconds = useVideoState(
    state => state.loop?.startSeconds ?? state.pendingLoopStartSeconds,
  );
  const endSeconds = useVideoState(state => state.loop?.endSeconds ?? null);
  const delayMs = useVideoState(state => state.iterationDelayMs);
  const summary = useVideoState(selectSummary);
  return (
    <>
      <Stepper
        caption="Set A"
        name="loop start"
        valueText={formatBoundary(startSeconds)}
        canStep={() => startSeconds !== null}
        onStep={direction =>
          adjustLoopBoundary(session, 'startSeconds', direction)
        }
        onPress={() => setLoopStart(session, estimatePosition(session))}
      />
      <Stepper
        caption="Set B"
        name="loop end"
        valueText={formatBoundary(endSeconds)}
        canStep={() => endSeconds !== null}
        onStep={direction =>
          adjustLoopBoundary(session, 'endSeconds', direction)
        }
        onPress={() => setLoopEnd(session, estimatePosition(session))}
      />
      <RangeStepper
        caption="Pause"
        name="pause between passes"
        value={delayMs}
        valueText={`${delayMs / 1000} s`}
        range={ITERATION_DELAY_RANGE_MS}
        onChange={iterationDelayMs => session.updateStudy({ iterationDelayMs })}
      />
      <View style={styles.summaryRow}>
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {summary}
        </Text>
        <IconButton
          icon={Trash}
          label="Clear loop"
          disabled={startSeconds === null}
          onPress={() => replaceLoop(session, null)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    ...PANEL_ITEM_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { flex: 1, paddingLeft: spacing.xs },
});
