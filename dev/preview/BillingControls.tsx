import { useState, type ReactNode } from 'react';
import {
  BILLING_STATES,
  type BillingState,
  type FakeBilling,
} from '../fakes/FakeBilling';
import testLogins from '../test-logins.json';

export function BillingControls({
  billing,
}: {
  billing: FakeBilling;
}): ReactNode {
  const [outcome, setOutcome] = useState('');

  function applyState(state: BillingState): void {
    billing.setState(state).then(
      () => setOutcome(`Set to ${state}. Reopen Account & Backup to see it.`),
      () => setOutcome('Not set: sign in first, with the server running.'),
    );
  }

  return (
    <>
      <fieldset>
        <legend>Billing</legend>
        {BILLING_STATES.map(state => (
          <button key={state} onClick={() => applyState(state)}>
            {state}
          </button>
        ))}
        <div>{outcome}</div>
      </fieldset>
      <fieldset>
        <legend>Test logins</legend>
        {Object.values(testLogins).map(({ email, password }) => (
          <div key={email}>
            {email} / {password}
          </div>
        ))}
      </fieldset>
    </>
  );
}
