import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import type { Section } from '../../../domain/sheet/types';
import { formatPreciseTime } from '../../../domain/video/formatTime';
import { MAX_SYNC_POINT_COUNT } from '../../../domain/video/videoStudy';
import { spacing } from '../../../theme/tokens';
import {
  adjustSelectedSyncPoint,
  deleteSelectedSyncPoint,
  toggleMarking,
  undoSyncPointEdit,
} from '../session/syncPointActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import { getSectionName } from '../sheet/getSectionName';
import { PanelText } from './PanelText';
import { Stepper } from './Stepper';

export function SyncPointPanel({
  sections,
  isWide,
}: {
  sections: Section[];
  isWide: boolean;
}): ReactNode {
  const session = useVideoSession();
  const selected = useVideoState(state => state.selectedSyncPoint);
  const canUndo = useVideoState(state => state.syncPointUndoStack.length > 0);
  const isFull = useVideoState(
    state => state.syncPoints.length >= MAX_SYNC_POINT_COUNT,
  );
  return (
    <>
      {(isWide || !selected) && (
        <PanelText>
          {isFull
            ? `A song can have ${MAX_SYNC_POINT_COUNT} marks. Delete one first.`
            : 'Play, and tap each section as the video reaches it.'}
        </PanelText>
      )}
      {selected && (
        <Stepper
          caption={getSectionName(
            sections[selected.sectionIndex]?.heading,
            selected.sectionIndex,
          )}
          name="mark time"
          valueText={formatPreciseTime(selected.timeSeconds)}
          canStep={direction => direction > 0 || selected.timeSeconds > 0}
          onStep={direction => adjustSelectedSyncPoint(session, direction)}
        />
      )}
      <View style={styles.actions}>
        {selected && (
          <IconButton
            icon={Trash}
            label="Delete mark"
            onPress={() => deleteSelectedSyncPoint(session)}
          />
        )}
        <IconButton
          icon={Undo}
          label="Undo"
          disabled={!canUndo}
          onPress={() => undoSyncPointEdit(session)}
        />
        <Button
          label="Done"
          variant="primary"
          onPress={() => toggleMarking(session)}
          style={styles.done}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the stepper with its border, so that a tap never moves the sheet.
  actions: { flexDirection: 'row', paddingVertical: 1 },
  done: { paddingHorizontal: spacing.sm },
});
