import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../services/Services';
import {
  clearInterruptedTarget,
  readDraft,
  readInterruptedTarget,
  type DraftTarget,
} from './drafts';

/** At launch, offers to reopen an editor that was killed with unsaved changes. */
export function DraftRecoveryPrompt(): ReactNode {
  const navigation = useNavigation();
  const { keyValueStore } = useServices();
  const [offer, setOffer] = useState<{
    target: DraftTarget;
    title: string;
  } | null>(null);

  useEffect(() => {
    readInterruptedTarget(keyValueStore).then(async target => {
      const draft = target && (await readDraft(keyValueStore, target));
      if (target && draft) {
        setOffer({ target, title: draft.title.trim() });
      }
    });
  }, [keyValueStore]);

  if (offer === null) {
    return null;
  }
  return (
    <ConfirmDialog
      title={`Continue editing ${offer.title ? `“${offer.title}”` : 'your song'}?`}
      message="Strumleaf closed before you saved. Your changes have been kept."
      cancelLabel="Not now"
      confirmLabel="Continue"
      onConfirm={() => navigation.navigate('Editor', offer.target)}
      onClose={() => {
        setOffer(null);
        // An imported draft has no other way back, so the next launch offers it again.
        if (!offer.target.importedSong) {
          clearInterruptedTarget(keyValueStore);
        }
      }}
    />
  );
}
