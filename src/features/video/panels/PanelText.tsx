import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { PANEL_ITEM_STYLE } from './panelItemStyle';

/** An instruction that takes most of the free width in a panel's row. */
export function PanelText({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      accessibilityLiveRegion="polite"
      style={styles.text}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { ...PANEL_ITEM_STYLE, flexGrow: 6, alignSelf: 'center' },
});
