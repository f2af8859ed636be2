import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { SheetRow } from './sheetRows';

interface Anchor {
  rowIndex: number;
  rowY: number;
  rowHeight: number;
  /** How much of the row is scrolled past, from 0 to 1. */
  fraction: number;
}

interface ScrollAnchor {
  recordAnchor: () => void;
  restoreAnchor: () => void;
}

/**
 * Keeps the reading position when rows change height. FlashList's own anchoring
 * holds the top of a row, which can be several lines above that position.
 */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<SheetRow> | null>,
): ScrollAnchor {
  const anchorRef = useRef<Anchor | null>(null);

  function recordAnchor(): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const offset =
      list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const rowIndex = list.getFirstVisibleIndex();
    const layout = offset > 0 && rowIndex >= 0 && list.getLayout(rowIndex);
    anchorRef.current = layout
      ? {
          rowIndex,
          rowY: layout.y + list.getFirstItemOffset(),
          rowHeight: layout.height,
          fraction: (offset - layout.y) / layout.height,
        }
      : null;
  }

  function restoreAnchor(): void {
    const list = listRef.current;
    const anchor = anchorRef.current;
    const layout = anchor && list?.getLayout(anchor.rowIndex);
    if (!list || !anchor || !layout || layout.height === 0) {
      return;
    }
    const rowY = layout.y + list.getFirstItemOffset();
    if (rowY !== anchor.rowY || layout.height !== anchor.rowHeight) {
      anchorRef.current = { ...anchor, rowY, rowHeight: layout.height };
      list.scrollToOffset({
        offset: rowY + anchor.fraction * layout.height,
        animated: false,
      });
    }
  }

  return { recordAnchor, restoreAnchor };
}
