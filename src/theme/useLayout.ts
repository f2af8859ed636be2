import { useWindowDimensions } from 'react-native';
import { spacing } from './tokens';

const REGULAR_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 900;
const TALL_MIN_HEIGHT = 500;

export interface Layout {
  /** One column, bottom navigation, bottom sheets. */
  isCompact: boolean;
  /** Room for two panes side by side. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The horizontal page margin. */
  gutter: number;
  headerHeight: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < REGULAR_MIN_WIDTH;
  const isShort = height < TALL_MIN_HEIGHT;
  return {
    isCompact,
    isWide: width >= WIDE_MIN_WIDTH && !isShort,
    isShort,
    gutter: isCompact ? spacing.md : spacing.xl,
    headerHeight: isCompact || isShort ? 60 : 76,
  };
}
