import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme/tokens';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import { selectCanScrollSync, selectIsPlaying } from '../session/videoState';

/** Floats over the sheet while a touch has suspended Follow. */
export function ResumeScrollSyncButton(): ReactNode {
  const session = useVideoSession();
  const isVisible = useVideoState(
    state =>
      state.isScrollSyncSuspended &&
      selectCanScrollSync(state) &&
      selectIsPlaying(state),
  );
  return (
    isVisible && (
      <Button
        label="Resume follow"
        icon={LocateFixed}
        variant="active"
        onPress={() => session.setState({ isScrollSyncSuspended: false })}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
