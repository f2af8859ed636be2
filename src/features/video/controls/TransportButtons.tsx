import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import {
  skipInterval,
  SKIP_SECONDS,
  togglePlayback,
} from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import {
  selectCanStudy,
  selectIsPlaying,
  type StudyPanel,
  type VideoState,
} from '../session/videoState';

interface TransportButtonsProps {
  onCollapse: () => void;
  /** The controls between the playback buttons and the dock's buttons. */
  children: ReactNode;
}

function selectDefaultPanel(state: VideoState): StudyPanel {
  if (state.isRampActive) {
    return 'ramp';
  }
  return state.loop || state.pendingLoopStartSeconds !== null ? 'loop' : 'rate';
}

export function TransportButtons({
  onCollapse,
  children,
}: TransportButtonsProps): ReactNode {
  const session = useVideoSession();
  const isPlaying = useVideoState(selectIsPlaying);
  const canSkip = useVideoState(selectCanStudy);
  const isPanelOpen = useVideoState(state => state.panel !== null);
  return (
    <View style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label={`Back ${SKIP_SECONDS} seconds`}
        disabled={!canSkip}
        onPress={() => skipInterval(session, -1)}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause video' : 'Play video'}
        variant="primary"
        onPress={() => togglePlayback(session)}
      />
      <IconButton
        icon={RotateCw}
        label={`Forward ${SKIP_SECONDS} seconds`}
        disabled={!canSkip}
        onPress={() => skipInterval(session, 1)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton
        icon={SlidersHorizontal}
        label="Practice controls"
        variant={isPanelOpen ? 'secondary' : 'plain'}
        aria-expanded={isPanelOpen}
        onPress={() =>
          session.setState({
            panel: isPanelOpen ? null : selectDefaultPanel(session.state),
          })
        }
      />
      <IconButton
        icon={ChevronUp}
        label="Hide video"
        aria-expanded
        onPress={onCollapse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
