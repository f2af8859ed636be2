import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FretboardDrawing } from './FretboardDrawing';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing has been changed or deleted. Please try again.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      drawing={<FretboardDrawing variant="brokenString" />}
      title={title}
      message={message}
    >
      <Button label="Retry" variant="primary" onPress={() => onRetry()} />
    </EmptyState>
  );
}
