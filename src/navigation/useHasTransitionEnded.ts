import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootScreenProps } from './routes';

/** A component that mounts on an open screen sees no transition, and so no event. */
const TRANSITION_TIMEOUT_MS = 500;

/** Creating a WebView or many views during the screen's transition makes it drop frames. */
export function useHasTransitionEnded(): boolean {
  const navigation = useNavigation<RootScreenProps<'Song'>['navigation']>();
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasEnded(true), TRANSITION_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('transitionEnd', () =>
      setHasEnded(true),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation]);
  return hasEnded;
}
