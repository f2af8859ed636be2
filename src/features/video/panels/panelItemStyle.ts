import type { ViewStyle } from 'react-native';

/** Two items share a row on a phone, and all of them on a tablet. */
export const PANEL_ITEM_STYLE = {
  flexGrow: 1,
  flexBasis: 156,
} satisfies ViewStyle;
