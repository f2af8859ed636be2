import { sizes, spacing } from '../../../theme/tokens';

/** YouTube's minimum for both the width and the height of a player. */
export const MIN_PLAYER_SIZE = 200;
export const DEFAULT_PLAYER_HEIGHT = 220;
export const PLAYER_ASPECT_RATIO = 16 / 9;
export const HANDLE_HEIGHT = 20;
export const COMPACT_CONTROLS_HEIGHT = 2 * sizes.touchTarget;

const MAX_DOCK_WINDOW_RATIO = 0.6;
const WIDE_CONTROLS_MIN_WIDTH = 444;
/** A narrower player would be mostly letterbox, so the controls move below it. */
const MIN_ROW_ASPECT_RATIO = 1.45;

export interface DockLayout {
  /**
   * `row`: the controls are beside the player. `stack`: they are below it.
   * `sidebar`: a stack beside the sheet.
   */
  arrangement: 'row' | 'stack' | 'sidebar';
  playerHeight: number;
  maxPlayerHeight: number;
  maxPlayerWidth: number;
  /** Above this player height, a `row` becomes a `stack`. */
  maxRowPlayerHeight: number;
}

interface DockLayoutInput {
  /** The width that the dock and the sheet share. */
  availableWidth: number;
  windowHeight: number;
  isShortWindow: boolean;
  preferredPlayerHeight: number;
}

export function getDockLayout({
  availableWidth,
  windowHeight,
  isShortWindow,
  preferredPlayerHeight,
}: DockLayoutInput): DockLayout {
  if (isShortWindow) {
    return {
      arrangement: 'sidebar',
      playerHeight: MIN_PLAYER_SIZE,
      maxPlayerHeight: MIN_PLAYER_SIZE,
      maxRowPlayerHeight: 0,
      maxPlayerWidth: Math.ceil(MIN_PLAYER_SIZE * PLAYER_ASPECT_RATIO),
    };
  }
  const getHeights = (controlsHeight: number) => {
    const maxPlayerHeight = Math.max(
      MIN_PLAYER_SIZE,
      Math.floor(windowHeight * MAX_DOCK_WINDOW_RATIO) -
        controlsHeight -
        HANDLE_HEIGHT,
    );
    return {
      maxPlayerHeight,
      playerHeight: Math.min(preferredPlayerHeight, maxPlayerHeight),
    };
  };
  const rowHeights = getHeights(spacing.md);
  const rowPlayerWidth =
    availableWidth - WIDE_CONTROLS_MIN_WIDTH - 3 * spacing.md;
  const maxRowPlayerHeight = Math.floor(rowPlayerWidth / MIN_ROW_ASPECT_RATIO);
  return rowHeights.playerHeight <= maxRowPlayerHeight
    ? {
        arrangement: 'row',
        ...rowHeights,
        maxPlayerWidth: rowPlayerWidth,
        maxRowPlayerHeight,
      }
    : {
        arrangement: 'stack',
        ...getHeights(COMPACT_CONTROLS_HEIGHT),
        maxPlayerWidth: availableWidth,
        maxRowPlayerHeight,
      };
}
