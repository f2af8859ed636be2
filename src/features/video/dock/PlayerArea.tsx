import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { spacing } from '../../../theme/tokens';
import { CompactControls } from '../controls/CompactControls';
import { WideControls } from '../controls/WideControls';
import {
  COMPACT_CONTROLS_HEIGHT,
  MIN_PLAYER_SIZE,
  PLAYER_ASPECT_RATIO,
  type DockLayout,
} from './dockLayout';
import { PlayerFrameContent } from './PlayerFrameContent';
import { ResizeHandle } from './ResizeHandle';

interface PlayerAreaProps {
  layout: DockLayout;
  isResizing: SharedValue<boolean>;
  /** When false, the area has no height but keeps a mounted player. */
  isExpanded: boolean;
  shouldMountPlayer: boolean;
  capoHint: string | null;
  panel: ReactNode;
  /** Replaces the content of an expanded area without changing its size. */
  notice: ReactNode;
  onCollapse: () => void;
  onResize: (playerHeight: number) => void;
}

/**
 * The player keeps one position in this tree, because moving a WebView reloads
 * it. `collapsable={false}` keeps its native ancestors fixed as their styles change.
 */
export function PlayerArea({
  layout,
  isResizing,
  isExpanded,
  shouldMountPlayer,
  capoHint,
  panel,
  notice,
  onCollapse,
  onResize,
}: PlayerAreaProps): ReactNode {
  const { arrangement, playerHeight, maxPlayerWidth } = layout;
  const animatedHeight = useSharedValue(playerHeight);
  useLayoutEffect(
    () => animatedHeight.set(playerHeight),
    [animatedHeight, playerHeight],
  );
  const frameStyle = useAnimatedStyle(() => ({
    height: animatedHeight.get(),
    width:
      arrangement === 'stack'
        ? '100%'
        : Math.min(
            maxPlayerWidth,
            Math.ceil(animatedHeight.get() * PLAYER_ASPECT_RATIO),
          ),
  }));
  const isVisible = isExpanded && !notice;

  return (
    <View
      collapsable={false}
      style={isExpanded ? styles.expanded : styles.collapsed}
    >
      <View
        collapsable={false}
        aria-hidden={!isVisible}
        style={[styles.shrinkable, !isVisible && styles.invisible]}
      >
        <View
          style={[
            styles[arrangement],
            arrangement === 'stack' && styles.shrinksFirst,
          ]}
        >
          <Animated.View
            style={[
              styles.frame,
              arrangement === 'stack' && styles.shrinksFirst,
              frameStyle,
            ]}
          >
            <PlayerFrameContent shouldMountPlayer={shouldMountPlayer} />
          </Animated.View>
          {isExpanded &&
            (arrangement === 'row' ? (
              <WideControls capoHint={capoHint} onCollapse={onCollapse} />
            ) : (
              <CompactControls onCollapse={onCollapse} />
            ))}
        </View>
        {isExpanded && panel}
        {isExpanded && arrangement !== 'sidebar' && (
          <ResizeHandle
            layout={layout}
            animatedHeight={animatedHeight}
            isResizing={isResizing}
            onResize={onResize}
          />
        )}
      </View>
      {isExpanded && notice && (
        <View style={StyleSheet.absoluteFill}>{notice}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  expanded: { flexGrow: 1, flexShrink: 1 },
  collapsed: { height: 0, overflow: 'hidden' },
  invisible: { opacity: 0, pointerEvents: 'none' },
  frame: { minHeight: MIN_PLAYER_SIZE },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  // The player gives up its height before anything below it does.
  shrinksFirst: { flexShrink: 1000 },
  stack: {
    minHeight: MIN_PLAYER_SIZE + COMPACT_CONTROLS_HEIGHT,
  },
  sidebar: { flexShrink: 1 },
});
