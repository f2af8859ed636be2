import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import licenses from '../../../assets/licenses/fonts.json';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/tokens';

export function FontLicensesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Font licences" />
      <ScrollView contentContainerStyle={styles.content}>
        {licenses.fonts.map(font => (
          <View key={font.name} style={styles.font}>
            <Text role="heading" variant="heading">
              {font.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {font.copyright}
            </Text>
          </View>
        ))}
        <Text role="heading" variant="heading">
          The licence of all three
        </Text>
        {licenses.licenseParagraphs.map(paragraph => (
          <Text key={paragraph} variant="caption" color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  font: { gap: spacing.xxs, marginBottom: spacing.sm },
});
