import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Failure } from '../domain/failure';
import { Button } from './Button';
import { Notice } from './Notice';

interface FailureNoticeProps {
  failure: Failure;
  /** Omitted in a form, whose own button repeats the action. */
  onRetry?: () => void;
}

export function FailureNotice({
  failure: { title, message, isRetryable },
  onRetry,
}: FailureNoticeProps): ReactNode {
  return (
    <Notice isError icon={TriangleAlert} title={title} message={message}>
      {isRetryable && onRetry && (
        <Button label="Retry" onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
