import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, useColors } from '../../../theme/ThemeProvider';
import { PlayerWebView } from '../player/PlayerWebView';
import { useVideoState } from '../session/VideoSessionContext';

/** The player, which is transparent until it is ready so that the indicator behind it shows. */
export function PlayerFrameContent({
  shouldMountPlayer,
}: {
  shouldMountPlayer: boolean;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const mountKey = useVideoState(state => state.mountKey);
  const isReady = useVideoState(state => state.isReady);
  const isLoading = useVideoState(state => !state.isHidden && !state.isReady);
  return (
    <View style={styles.content}>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors.textSecondary}
          style={styles.indicator}
        />
      )}
      <View
        collapsable={false}
        style={[styles.player, !isReady && styles.transparent]}
      >
        {shouldMountPlayer && <PlayerWebView key={mountKey} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flex: 1, backgroundColor: colors.surface },
  indicator: { position: 'absolute', inset: 0 },
  player: { flex: 1, backgroundColor: 'black' },
  transparent: { opacity: 0 },
}));
