import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  type ComponentType,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ChordSheet } from '../../domain/sheet/types';
import { spacing } from '../../theme/tokens';
import { LyricLineView } from './LyricLineView';
import { SectionFrame, type SectionRowProps } from './SectionFrame';
import { createSheetRows, type SheetRow } from './sheetRows';
import { TabBlockView } from './TabBlockView';
import { useScrollAnchor } from './useScrollAnchor';
import { useSheetStyles } from './useSheetStyles';

export type SheetListRef = FlashListRef<SheetRow>;

type ListProps = Pick<
  FlashListProps<SheetRow>,
  | 'ListEmptyComponent'
  | 'onContentSizeChange'
  | 'onLayout'
  | 'onScrollBeginDrag'
  | 'onTouchStart'
  | 'scrollsToTop'
>;

interface SheetListProps extends ListProps {
  listRef: RefObject<SheetListRef | null>;
  sheet: ChordSheet;
  notes: string;
  fontSize: number;
  /** Puts section labels beside their section instead of above it. */
  hasLabelColumn: boolean;
  /** Replaces `SectionFrame` around the rows of the song's sections. */
  RowFrame?: ComponentType<SectionRowProps>;
}

/** A virtualized chord sheet, with the song's notes above it. */
export function SheetList({
  listRef,
  sheet,
  notes,
  fontSize,
  hasLabelColumn,
  RowFrame = SectionFrame,
  ...listProps
}: SheetListProps): ReactNode {
  const sheetStyles = useSheetStyles(fontSize);
  const rows = useMemo(() => createSheetRows(sheet), [sheet]);
  const { recordAnchor, restoreAnchor } = useScrollAnchor(listRef);
  const frameProps = useMemo(
    () => ({ hasLabelColumn, fontSize, sheetStyles }),
    [hasLabelColumn, fontSize, sheetStyles],
  );
  const renderRow = useCallback(
    ({ item: row }: { item: SheetRow }) => (
      <RowFrame {...row} {...frameProps}>
        {row.blocks.map((block, index) =>
          block.kind === 'tab' ? (
            <TabBlockView
              // A recycled row must not keep another block's scroll offset.
              key={`${row.sectionIndex}.${index}`}
              block={block}
              sheetStyles={sheetStyles}
            />
          ) : (
            <LyricLineView key={index} line={block} sheetStyles={sheetStyles} />
          ),
        )}
      </RowFrame>
    ),
    [RowFrame, frameProps, sheetStyles],
  );

  return (
    <FlashList
      ref={listRef}
      testID="sheet"
      data={rows}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={recordAnchor}
      onCommitLayoutEffect={restoreAnchor}
      contentContainerStyle={styles.content}
      ListEmptyComponentStyle={styles.empty}
      ListHeaderComponent={
        notes === '' ? null : (
          <SectionFrame
            heading="Notes"
            isSectionStart
            isSectionEnd
            {...frameProps}
          >
            <Text
              allowFontScaling={false}
              style={[sheetStyles.notes, styles.notes]}
            >
              {notes}
            </Text>
          </SectionFrame>
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  empty: { flexGrow: 1 },
  notes: { paddingTop: spacing.xxs },
});
