import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from './session/SessionProvider';
import { SignedInView } from './SignedInView';
import { SignedOutView } from './signIn/SignedOutView';

function AccountContent(): ReactNode {
  const { isLoaded, account } = useSession();
  if (!isLoaded) {
    return <LoadingState label="Loading your account" />;
  }
  return account ? <SignedInView email={account.email} /> : <SignedOutView />;
}

export function AccountScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Account & Backup" />
      <AccountContent />
    </Screen>
  );
}
