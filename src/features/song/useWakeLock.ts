import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/Services';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      wakeLock.acquire();
      return () => wakeLock.release();
    }, [wakeLock]),
  );
}
