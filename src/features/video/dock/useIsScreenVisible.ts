import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsAppActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return useIsFocused() && isAppActive;
}
