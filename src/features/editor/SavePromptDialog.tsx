import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog, DialogTitle } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import type { SavePrompt } from './useSaveFlow';

const CONVERSION_TITLE = 'Convert before saving?';

interface SavePromptDialogProps {
  prompt: SavePrompt;
  onClose: () => void;
}

export function SavePromptDialog({
  prompt,
  onClose,
}: SavePromptDialogProps): ReactNode {
  if (prompt.kind === 'videoChange') {
    const verb = prompt.isLinkRemoved ? 'Remove' : 'Replace';
    return (
      <ConfirmDialog
        title={`${verb} the video?`}
        message="The loop and sync points that you set for the old video will be cleared."
        confirmLabel={`${verb} video`}
        isDestructive
        onConfirm={prompt.save}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog label={CONVERSION_TITLE} onClose={onClose}>
      {close => (
        <>
          <DialogTitle>{CONVERSION_TITLE}</DialogTitle>
          <Text color="textSecondary">
            This looks like a pasted chord sheet. Converting puts its chords in
            brackets, so they stay above their syllables and can be transposed.
          </Text>
          <View style={styles.actions}>
            <Button label="Save as is" onPress={() => close(prompt.saveAsIs)} />
            <Button
              label="Convert and save"
              variant="primary"
              onPress={() => close(prompt.convertAndSave)}
            />
          </View>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Stacked, because the labels do not fit side by side on a small phone.
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
