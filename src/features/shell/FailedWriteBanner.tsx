import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import {
  hasFailedWrites,
  retryFailedWrites,
  useFailedWrites,
} from '../../database/hooks/failedWrites';
import { useColors } from '../../theme/ThemeProvider';

export function FailedWriteBanner(): ReactNode {
  const colors = useColors();
  const queryClient = useQueryClient();
  const isVisible = useFailedWrites(hasFailedWrites);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryWrites(): Promise<void> {
    setIsRetrying(true);
    // A query that was read again since the failure still holds the old value.
    if (await retryFailedWrites()) {
      await queryClient.invalidateQueries();
    }
    setIsRetrying(false);
  }

  if (!isVisible) {
    return null;
  }
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={{ backgroundColor: colors.accentSurface }}
    >
      <Notice
        isError
        icon={TriangleAlert}
        title="Your change isn’t saved yet"
        message="Check that the device has free storage."
      >
        <Button
          label="Retry"
          variant="primary"
          isBusy={isRetrying}
          onPress={retryWrites}
        />
      </Notice>
    </SafeAreaView>
  );
}
