import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/tokens';

interface DetailsToggleProps {
  title: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** Shows or hides the fields above the body; while they are hidden, it shows the title. */
export function DetailsToggle({
  title,
  isExpanded,
  onPress,
}: DetailsToggleProps): ReactNode {
  const isTitleShown = !isExpanded && title.trim() !== '';
  return (
    <Pressable
      role="button"
      aria-label="Song details"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <Text
        variant={isTitleShown ? 'body' : 'label'}
        numberOfLines={1}
        style={styles.text}
      >
        {isTitleShown ? title : 'Details'}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
});
