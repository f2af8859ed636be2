import { useContext, useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { TabBlock } from '../../domain/sheet/types';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { SheetSwipeContext } from './SheetSwipeContext';
import type { SheetStyles } from './useSheetStyles';

interface TabBlockViewProps {
  block: TabBlock;
  sheetStyles: SheetStyles;
}

export function TabBlockView({
  block,
  sheetStyles,
}: TabBlockViewProps): ReactNode {
  const styles = useStyles();
  const sheetSwipe = useContext(SheetSwipeContext);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // A block that fits leaves horizontal swipes to the sheet. Widths are rounded to pixels.
  const isOverflowing = contentWidth > width + 1;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      scrollEnabled={isOverflowing}
      enabled={isOverflowing}
      block={sheetSwipe}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      testID="tab-block"
      style={styles.block}
      contentContainerStyle={styles.content}
    >
      <Text allowFontScaling={false} style={sheetStyles.tab}>
        {block.lines.join('\n')}
      </Text>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  block: {
    flexGrow: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: spacing.xxs,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
