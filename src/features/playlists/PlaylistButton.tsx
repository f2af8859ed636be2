import ListMusic from 'lucide-react-native/icons/list-music';
import PanelRight from 'lucide-react-native/icons/panel-right';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { useLayout } from '../../theme/useLayout';
import { getStepActionProps } from './getStepActionProps';
import type { PlaylistNavigation } from './usePlaylistNavigation';

const STEP_ACTIONS = [
  { name: 'nextSong', label: 'Next song', step: 1 },
  { name: 'previousSong', label: 'Previous song', step: -1 },
];

interface PlaylistButtonProps {
  playlistNavigation: PlaylistNavigation;
  isPanelVisible: boolean;
  onPress: () => void;
}

/** Toggles the playlist panel, and offers both swipes as accessibility actions. */
export function PlaylistButton({
  playlistNavigation: { playlist, currentIndex, showSongAt },
  isPanelVisible,
  onPress,
}: PlaylistButtonProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <IconButton
      icon={isWide ? PanelRight : ListMusic}
      label={isPanelVisible ? 'Hide playlist' : 'Show playlist'}
      aria-expanded={isPanelVisible}
      {...getStepActionProps(
        STEP_ACTIONS,
        currentIndex,
        playlist.items.length,
        showSongAt,
      )}
      onPress={onPress}
    />
  );
}
