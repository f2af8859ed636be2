import { formatCount } from '../../domain/formatCount';
import type { TranspositionSuggestion } from '../../domain/sheet/suggestTransposition';

const MAX_NAMED_CHORD_COUNT = 8;

function describeCoverage({ chords }: TranspositionSuggestion): string {
  const unplayableNames = chords
    .filter(chord => !chord.isPlayable)
    .map(chord => chord.transposed);
  if (unplayableNames.length === 0) {
    return chords.length === 1
      ? 'You can play its only chord.'
      : `You can play all ${chords.length} chords.`;
  }
  const playableCount = chords.length - unplayableNames.length;
  const names = unplayableNames.slice(0, MAX_NAMED_CHORD_COUNT).join(', ');
  const rest =
    unplayableNames.length > MAX_NAMED_CHORD_COUNT ? ' and more' : '';
  return `You can play ${playableCount} of ${formatCount(chords.length, 'chord')}. Still to learn: ${names}${rest}.`;
}

export function describeSuggestion(
  suggestion: TranspositionSuggestion,
): string {
  const coverage = describeCoverage(suggestion);
  return suggestion.offset < 0
    ? `${coverage} Capo up ${formatCount(-suggestion.offset, 'fret')} keeps the pitch.`
    : coverage;
}
