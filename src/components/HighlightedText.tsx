import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextSpan } from '../domain/search/highlight';
import { createStylesHook } from '../theme/ThemeProvider';
import { Text, type TextProps } from './Text';

export function HighlightedText({
  spans,
  ...props
}: TextProps & { spans: readonly TextSpan[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text numberOfLines={1} {...props}>
      {spans.map((span, index) =>
        span.isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {span.text}
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook(colors => ({
  match: { color: colors.accent, backgroundColor: colors.accentSurface },
}));
