import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import {
  retryFailedWrites,
  useFailedWrites,
} from '../../database/hooks/failedWrites';
import { useColors } from '../../theme/ThemeProvider';

export function FailedWriteBanner(): ReactNode {
  const colors = useColors();
  const hasFailedWrites = useFailedWrites(
    writes => Object.keys(writes).length > 0,
  );
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryWrites(): Promise<void> {
    setIsRetrying(true);
    await retryFailedWrites();
    setIsRetrying(false);
  }

  if (!hasFailedWrites) {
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
