import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tabs } from '../components/Tabs';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';

/** Bottom navigation on a compact window, otherwise the app's header. */
export function HomeTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isCompact, gutter, headerHeight } = useLayout();
  const tabs = (
    <Tabs
      tabs={state.routeNames.map(name => ({ value: name, label: name }))}
      selectedValue={state.routeNames[state.index] ?? ''}
      onSelect={name => navigation.navigate(name)}
      isStretched={isCompact}
      style={isCompact && styles.bottomBar}
    />
  );
  if (isCompact) {
    return tabs;
  }
  return (
    <View
      style={[
        styles.header,
        { minHeight: headerHeight, paddingHorizontal: gutter },
      ]}
    >
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        Strumleaf
      </Text>
      {tabs}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bottomBar: { height: 60, borderTopWidth: 1, borderColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
