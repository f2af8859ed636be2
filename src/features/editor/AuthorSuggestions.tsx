import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LISTS_KEY } from '../../database/hooks/queryClient';
import { listAuthors } from '../../database/songRepository';
import { useServices } from '../../services/Services';
import { spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import { matchAuthors } from './matchAuthors';

interface AuthorSuggestionsProps {
  text: string;
  onSelect: (author: string) => void;
}

export function AuthorSuggestions({
  text,
  onSelect,
}: AuthorSuggestionsProps): ReactNode {
  const { database } = useServices();
  const { data: authors = [] } = useQuery({
    queryKey: [LISTS_KEY, 'authors'],
    queryFn: () => listAuthors(database),
  });
  const suggestions = matchAuthors(authors, text);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      {suggestions.map(author => (
        <Chip
          key={author}
          text={author}
          label={`Use author ${author}`}
          onPress={() => onSelect(author)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
