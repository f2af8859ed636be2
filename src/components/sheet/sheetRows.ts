import type {
  ChordSheet,
  LyricLine,
  SheetBlock,
  TabBlock,
} from '../../domain/sheet/types';

// These bound the views in one row, whatever shape a 200 KB body has.
const MAX_BLOCKS_PER_ROW = 8;
const MAX_SEGMENTS_PER_LINE = 40;
const MAX_LINES_PER_TAB_BLOCK = 72;

/** A section, or a part of a long one. */
export interface SheetRow {
  sectionIndex: number;
  heading: string | null;
  isSectionStart: boolean;
  isSectionEnd: boolean;
  blocks: SheetBlock[];
}

function splitIntoChunks<Item>(items: readonly Item[], size: number): Item[][] {
  const chunkCount = Math.max(1, Math.ceil(items.length / size));
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function splitBlock(block: SheetBlock): SheetBlock[] {
  if (block.kind === 'tab') {
    return splitIntoChunks(block.lines, MAX_LINES_PER_TAB_BLOCK).map(
      (lines): TabBlock => ({ kind: 'tab', lines }),
    );
  }
  return block.segments.length <= MAX_SEGMENTS_PER_LINE
    ? [block]
    : splitIntoChunks(block.segments, MAX_SEGMENTS_PER_LINE).map(
        (segments): LyricLine => ({ kind: 'line', segments }),
      );
}

export function createSheetRows(sheet: ChordSheet): SheetRow[] {
  return sheet.sections.flatMap(({ heading, blocks }, sectionIndex) =>
    splitIntoChunks(blocks.flatMap(splitBlock), MAX_BLOCKS_PER_ROW).map(
      (rowBlocks, index, chunks) => ({
        sectionIndex,
        heading,
        isSectionStart: index === 0,
        isSectionEnd: index === chunks.length - 1,
        blocks: rowBlocks,
      }),
    ),
  );
}
