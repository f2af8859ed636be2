import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import {
  SectionFrame,
  type SectionRowProps,
} from '../../../components/sheet/SectionFrame';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { addSyncPoint } from '../session/syncPointActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import {
  selectHighlightedSyncPoint,
  selectIsMarking,
} from '../session/videoState';
import { getSectionName } from './getSectionName';
import { SectionTimes } from './SectionTimes';

/**
 * A section frame with the section's times and highlight. It subscribes to the
 * session itself, so that a section change renders two frames and no lyrics.
 */
export function SyncedSectionFrame({
  sectionIndex,
  ...frameProps
}: SectionRowProps): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const isMarking = useVideoState(selectIsMarking);
  const isHighlighted = useVideoState(
    state => selectHighlightedSyncPoint(state)?.sectionIndex === sectionIndex,
  );
  const hasTimes = useVideoState(
    state =>
      state.isPlayerAvailable &&
      !state.isLive &&
      state.syncPoints.some(point => point.sectionIndex === sectionIndex),
  );
  const name = getSectionName(frameProps.heading, sectionIndex);
  return (
    <SectionFrame
      {...frameProps}
      isHighlighted={isHighlighted}
      labelAccessory={
        (hasTimes || isMarking) && (
          <SectionTimes
            sectionIndex={sectionIndex}
            sectionName={name}
            hasLabelColumn={frameProps.hasLabelColumn}
          />
        )
      }
      overlay={
        isMarking && (
          <Pressable
            // Screen readers use the button beside the label.
            aria-hidden
            focusable={false}
            onPress={() => addSyncPoint(session, sectionIndex)}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && styles.pressed,
            ]}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  pressed: { backgroundColor: colors.accent, opacity: 0.12 },
}));
