import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { TabBlock } from '../../domain/sheet/types';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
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
  return (
    <ScrollView
      horizontal
      persistentScrollbar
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
