import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useModalProps } from '../../components/useModalProps';
import { createStylesHook } from '../../theme/ThemeProvider';
import { PlaylistPanel } from './PlaylistPanel';
import type { PlaylistNavigation } from './usePlaylistNavigation';

interface PlaylistDrawerProps {
  playlistNavigation: PlaylistNavigation;
  /** Called once the drawer is hidden; the owner then unmounts it. */
  onClose: () => void;
}

/** The playlist panel over the right edge of a narrow window. It opens on mount. */
export function PlaylistDrawer({
  playlistNavigation,
  onClose,
}: PlaylistDrawerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const hideDrawer = (): void => setIsVisible(false);
  const modalProps = useModalProps(hideDrawer);
  return (
    <Modal
      {...modalProps}
      isVisible={isVisible}
      onModalHide={onClose}
      animationIn="slideInRight"
      animationOut="slideOutRight"
      style={styles.modal}
    >
      <View
        aria-label="Playlist"
        onAccessibilityEscape={hideDrawer}
        style={[
          styles.drawer,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <PlaylistPanel
          playlistNavigation={playlistNavigation}
          onSelect={hideDrawer}
          headerAction={
            <IconButton icon={X} label="Close playlist" onPress={hideDrawer} />
          }
        />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0, alignItems: 'flex-end' },
  drawer: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
}));
