import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FretboardDrawing } from './FretboardDrawing';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      drawing={<FretboardDrawing variant="empty" />}
      title="No matches"
      message="Try fewer words, or just the start of one."
    >
      <Button label="Show all songs" onPress={onClear} />
    </EmptyState>
  );
}
