import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  return (
    <TextField
      label="Search"
      isLabelHidden
      placeholder="Search titles, authors, lyrics and notes"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
