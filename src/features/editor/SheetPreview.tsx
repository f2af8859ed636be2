import Brackets from 'lucide-react-native/icons/brackets';
import { useMemo, useRef, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FretboardDrawing } from '../../components/FretboardDrawing';
import { Notice } from '../../components/Notice';
import { SheetList, type SheetListRef } from '../../components/sheet/SheetList';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { getAnnotations } from '../../domain/sheet/sheetContent';
import { useLayout } from '../../theme/useLayout';

const MAX_LISTED_COUNT = 8;
const MAX_LISTED_LENGTH = 24;

function formatAnnotations(annotations: readonly string[]): string {
  const list = annotations
    .slice(0, MAX_LISTED_COUNT)
    .map(text =>
      text.length > MAX_LISTED_LENGTH
        ? `${text.slice(0, MAX_LISTED_LENGTH)}…]`
        : text,
    )
    .join(', ');
  const unlistedCount = annotations.length - MAX_LISTED_COUNT;
  return unlistedCount > 0 ? `${list} and ${unlistedCount} more` : list;
}

interface SheetPreviewProps {
  body: string;
  notes: string;
  fontSize: number;
}

export function SheetPreview({
  body,
  notes,
  fontSize,
}: SheetPreviewProps): ReactNode {
  const { isCompact, isShort, gutter } = useLayout();
  const listRef = useRef<SheetListRef>(null);
  const sheet = useMemo(() => parseSheet(body), [body]);
  const annotations = useMemo(() => getAnnotations(sheet), [sheet]);

  if (sheet.sections.length === 0) {
    return (
      <EmptyState
        drawing={<FretboardDrawing variant="empty" />}
        title="Nothing to preview yet"
        message="Choose Write, then type or paste the song."
      />
    );
  }
  return (
    <>
      {annotations.length > 0 && (
        <Notice
          icon={Brackets}
          title="Not chords, so not transposed"
          message={formatAnnotations(annotations)}
          style={!isShort && { paddingHorizontal: gutter }}
        />
      )}
      <SheetList
        listRef={listRef}
        sheet={sheet}
        notes={notes.trim()}
        fontSize={fontSize}
        hasLabelColumn={!isCompact && !isShort}
      />
    </>
  );
}
