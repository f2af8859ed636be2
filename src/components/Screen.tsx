import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/ThemeProvider';

/** The root of a stack route: keeps its content clear of system bars and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      {/* Edge-to-edge Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
