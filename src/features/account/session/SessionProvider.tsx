import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import {
  connectSessionCache,
  createSessionStore,
  endSession,
  type SessionState,
  type SessionStore,
} from './sessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { api, keyValueStore } = useServices();
  const [store] = useState(createSessionStore);
  useEffect(() => {
    connectSessionCache(store, keyValueStore);
    return api.subscribeToInvalidToken(() => endSession(store, 'invalidToken'));
  }, [api, keyValueStore, store]);
  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSessionStore(): SessionStore {
  const store = useContext(SessionContext);
  if (store === null) {
    throw new Error('useSessionStore requires a SessionProvider');
  }
  return store;
}

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
