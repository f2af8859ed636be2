import {
  deleteAccount,
  revokeToken,
  type Session,
} from '../../../api/accountApi';
import { useServices } from '../../../services/Services';
import { useSessionStore } from './SessionProvider';
import { endSession } from './sessionStore';

interface SessionActions {
  startSession: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccountAndSignOut: (email: string) => Promise<void>;
}

export function useSessionActions(): SessionActions {
  const { api, tokenStore } = useServices();
  const store = useSessionStore();
  return {
    async startSession({ token, account }) {
      await tokenStore.setToken(token);
      store.setState({
        account,
        entitlement: null,
        lastBackup: undefined,
        signOutReason: null,
      });
    },
    async signOut() {
      // Signing out must work offline; a token that is not revoked expires on its own.
      await revokeToken(api).catch(() => {});
      await tokenStore.clearToken();
      endSession(store, 'requested');
    },
    async deleteAccountAndSignOut(email) {
      await deleteAccount(api, email);
      endSession(store, 'accountDeleted');
      await tokenStore.clearToken();
    },
  };
}
