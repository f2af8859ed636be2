import { useEffect, useState } from 'react';
import { useServices } from './Services';

/** Returns null until the first connectivity check completes. */
export function useIsOnline(): boolean | null {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => {
    connectivity
      .checkIsOnline()
      .then(result => setIsOnline(current => current ?? result));
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
