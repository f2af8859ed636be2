import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Song } from '../../domain/song';
import type { SongExport } from './useSongExport';

const FAILURE_MESSAGES = {
  print: 'Check that the printer is on and connected, then try again.',
  share:
    'Nothing was sent. Check that this device has a mail app, then try again.',
};

interface SongActionsProps {
  song: Song;
  songExport: SongExport;
}

/** The edit, print and share buttons. */
export function SongActions({
  song,
  songExport: { pendingKind, startExport },
}: SongActionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit song"
        onPress={() => navigation.navigate('Editor', { songId: song.id })}
      />
      <IconButton
        icon={Printer}
        label="Print song"
        isBusy={pendingKind === 'print'}
        onPress={() => startExport('print')}
      />
      <IconButton
        icon={Share}
        label="Share by e-mail"
        isBusy={pendingKind === 'share'}
        onPress={() => startExport('share')}
      />
    </>
  );
}

export function ExportFailureDialog({
  song,
  songExport: { failedKind, startExport, dismissFailure },
}: SongActionsProps): ReactNode {
  if (failedKind === null) {
    return null;
  }
  return (
    <ConfirmDialog
      title={`Couldn’t ${failedKind} “${song.title}”`}
      message={FAILURE_MESSAGES[failedKind]}
      confirmLabel="Retry"
      onConfirm={() => startExport(failedKind)}
      onClose={dismissFailure}
    />
  );
}
