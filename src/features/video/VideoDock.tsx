import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Section } from '../../domain/sheet/types';
import { formatCapoHint } from '../../domain/video/formatCapoHint';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { CollapsedBar } from './dock/CollapsedBar';
import {
  DEFAULT_PLAYER_HEIGHT,
  getDockLayout,
  MIN_PLAYER_SIZE,
} from './dock/dockLayout';
import { PlayerArea } from './dock/PlayerArea';
import { ProblemNotice } from './dock/ProblemNotice';
import { SheetViewport } from './dock/SheetViewport';
import { useDockPreferences } from './dock/useDockPreferences';
import {
  useShouldMountPlayer,
  useVideoProblem,
} from './dock/usePlayerLifecycle';
import { StudyPanel } from './panels/StudyPanel';
import { retryLoad } from './session/playerConnection';
import { useVideoSession, useVideoState } from './session/VideoSessionContext';
import { selectPanel } from './session/videoState';
import { ResumeScrollSyncButton } from './sheet/ResumeScrollSyncButton';

/** The height, including the toolbar, that the dock leaves to the sheet. */
const MIN_SHEET_HEIGHT = 140;
/** Fits either the toolbar or one line of the sheet. */
const SMALL_PHONE_MIN_SHEET_HEIGHT = 70;
const SMALL_PHONE_MAX_HEIGHT = 760;

interface VideoDockProps {
  sections: Section[];
  transpose: number;
  /** False while the song is mounted ahead of a swipe; it then has no player. */
  isActive: boolean;
  isInPlaylist: boolean;
  isCovered: boolean;
  isAutoscrolling: boolean;
  onStopAutoscroll: () => void;
  onEditLink: () => void;
  /** `isNarrow` is true on a compact window and beside the dock. */
  renderSheet: (isNarrow: boolean) => ReactNode;
  renderToolbar: (isNarrow: boolean) => ReactNode;
}

/** Lays out the video above the sheet, or beside it in a short window. */
export function VideoDock({
  sections,
  transpose,
  isActive,
  isInPlaylist,
  isCovered,
  isAutoscrolling,
  onStopAutoscroll,
  onEditLink,
  renderSheet,
  renderToolbar,
}: VideoDockProps): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const window = useWindowDimensions();
  const { isCompact, isShort } = useLayout();
  const isResizing = useSharedValue(false);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const [preferences, updatePreferences] = useDockPreferences();
  const collapsedKey = isInPlaylist ? 'isCollapsedInPlaylist' : 'isCollapsed';
  const isCollapsed = preferences?.[collapsedKey];
  const layout = getDockLayout({
    availableWidth: measuredWidth ?? window.width,
    windowHeight: window.height,
    isShortWindow: isShort,
    preferredPlayerHeight: preferences?.playerHeight ?? DEFAULT_PLAYER_HEIGHT,
  });

  // A change of height would move the line being read, so during autoscroll
  // the dock keeps its shape and only its content changes.
  const problem = useVideoProblem();
  const [isBanner, setIsBanner] = useState(problem !== null);
  const [bannerHeight, setBannerHeight] = useState<number>();
  if (!isAutoscrolling && isBanner !== (problem !== null)) {
    setIsBanner(problem !== null);
  }

  const isExpanded = isCollapsed === false && !isBanner;
  const isSidebar = isExpanded && layout.arrangement === 'sidebar';
  const shouldMountPlayer = useShouldMountPlayer({
    isAvailable: isExpanded && problem === null,
    isActive,
    isCovered,
  });
  const isSmallPhone =
    (isCompact || isShort) && window.height <= SMALL_PHONE_MAX_HEIGHT;
  const minSheetHeight = isSmallPhone
    ? SMALL_PHONE_MIN_SHEET_HEIGHT
    : MIN_SHEET_HEIGHT;
  // An open panel takes the toolbar's space, unless its pause button is needed.
  const isToolbarHidden = useVideoState(
    state =>
      isSmallPhone &&
      isExpanded &&
      !isAutoscrolling &&
      selectPanel(state) !== null,
  );
  const capoHint = formatCapoHint(transpose);
  const panel = (
    <StudyPanel
      sections={sections}
      arrangement={layout.arrangement}
      capoHint={capoHint}
    />
  );
  const noticeProps = {
    problem,
    onEditLink,
    onRetry: () => {
      onStopAutoscroll();
      retryLoad(session);
    },
  };

  return (
    <View
      style={[styles.container, isSidebar && styles.row]}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <View
        testID="video-dock"
        style={[styles.dock, isSidebar ? styles.sidebar : styles.top]}
      >
        {isCollapsed && (
          <CollapsedBar
            isOffline={problem === 'offline'}
            onExpand={() => updatePreferences({ [collapsedKey]: false })}
          />
        )}
        {isCollapsed === false && isBanner && (
          <View
            style={isAutoscrolling && { height: bannerHeight }}
            onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
          >
            <ProblemNotice {...noticeProps} style={styles.banner} />
          </View>
        )}
        <PlayerArea
          layout={layout}
          isResizing={isResizing}
          isExpanded={isExpanded}
          shouldMountPlayer={shouldMountPlayer}
          capoHint={capoHint}
          panel={isSidebar ? null : panel}
          notice={
            problem && <ProblemNotice {...noticeProps} style={styles.banner} />
          }
          onCollapse={() => updatePreferences({ [collapsedKey]: true })}
          onResize={playerHeight => updatePreferences({ playerHeight })}
        />
      </View>
      <View style={[styles.container, { minHeight: minSheetHeight }]}>
        {isSidebar && problem === null && panel}
        <View style={styles.container}>
          <SheetViewport
            isResizing={isResizing}
            maxGrowth={layout.playerHeight - MIN_PLAYER_SIZE}
          >
            {renderSheet(isCompact || isSidebar)}
          </SheetViewport>
          <ResumeScrollSyncButton />
        </View>
        {!isToolbarHidden && renderToolbar(isCompact || isSidebar)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  // The resize handle's touch target overlaps the sheet.
  dock: { zIndex: 1, borderColor: colors.border },
  top: { flexShrink: 1, borderBottomWidth: 1 },
  sidebar: { borderRightWidth: 1 },
  banner: { flexGrow: 1, gap: spacing.sm },
}));
