import Pointer from 'lucide-react-native/icons/pointer';
import Radio from 'lucide-react-native/icons/radio';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme/tokens';
import { returnToVideo } from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import type { VideoState } from '../session/videoState';

const NOTICES = {
  otherVideo: { icon: Shuffle, text: 'This is another video' },
  blocked: { icon: Pointer, text: 'Tap the video to start' },
  live: { icon: Radio, text: 'Live stream: loops and marks are off' },
};

function selectNotice(state: VideoState): keyof typeof NOTICES | null {
  if (state.isOtherVideo) {
    return 'otherVideo';
  }
  if (state.isPlaybackBlocked) {
    return 'blocked';
  }
  return state.isLive ? 'live' : null;
}

/** Replaces the timeline in `children` when it does not apply, at the same height. */
export function PlaybackNotice({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const session = useVideoSession();
  const notice = useVideoState(selectNotice);
  if (notice === null) {
    return children;
  }
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon icon={NOTICES[notice].icon} color="accent" />
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {NOTICES[notice].text}
      </Text>
      {notice === 'otherVideo' && (
        <Button
          label="Back to song"
          icon={Undo}
          variant="plain"
          onPress={() => returnToVideo(session)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  button: {
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.sm,
  },
});
